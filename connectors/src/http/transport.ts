import { once } from "es-toolkit";
import type { Agent } from "undici";

export interface HttpRequest {
  method: "GET" | "POST" | "PUT" | "DELETE";
  url: URL;
  headers: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  headers: Record<string, string | string[] | undefined>;
  body: Buffer;
}

/** Sends one request and buffers the response. It never follows a redirect. */
export type HttpTransport = (request: HttpRequest) => Promise<HttpResponse>;

const MAX_RESPONSE_BYTES = 20 * 1024 * 1024;

/** `timeoutMs` covers the whole exchange, from DNS lookup to the last byte of the body. */
export function createHttpTransport(
  connect: Agent.Options["connect"],
  timeoutMs: number,
): HttpTransport {
  const getAgent = once(async () => {
    const undici = await import("undici");
    return new undici.Agent({ connect, maxResponseSize: MAX_RESPONSE_BYTES });
  });

  return async ({ url, ...request }) => {
    const agent = await getAgent();
    const { statusCode, headers, body } = await agent.request({
      ...request,
      origin: url.origin,
      path: url.pathname + url.search,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { status: statusCode, headers, body: Buffer.from(await body.arrayBuffer()) };
  };
}
