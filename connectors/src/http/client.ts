import { ProviderError } from "@bielora/core/channels/providerError";
import { delay } from "es-toolkit";
import type { z } from "zod";

import { createResponseError, getRetryAfterMs, redactSecrets } from "./responseErrors";
import type { HttpRequest, HttpResponse, HttpTransport } from "./transport";
import { parseJson } from "../common/schemas";

/** An array repeats its name; an undefined value is omitted. */
export type UrlParameters = Record<string, string | number | boolean | string[] | undefined>;

interface ApiRequest {
  /** Defaults to GET. */
  method?: HttpRequest["method"];
  path: string;
  query?: UrlParameters;
  json?: unknown;
  form?: UrlParameters;
}

/** Returns a valid access token, other than `rejectedToken` if that is given. */
export type AccessTokenSource = (rejectedToken?: string) => Promise<string>;

interface ApiClientOptions {
  transport: HttpTransport;
  providerName: string;
  baseUrl: string;
  headers?: Record<string, string>;
  query?: UrlParameters;
  getAccessToken?: AccessTokenSource;
  /** Returns the values that must never appear in an error. */
  getSecrets(): string[];
  /** Extracts the provider's explanation from the JSON body of a failed response. */
  errorSchema: z.ZodType<string>;
}

/** A rate limit up to this long is awaited once; a longer one is left to the caller's retry. */
const MAX_INLINE_RETRY_DELAY_MS = 5_000;
const MAX_REDIRECT_COUNT = 3;
const PDF_SIGNATURE = "%PDF-";
const USER_AGENT = "Bielora/1.0";

export function encodeParameters(parameters: UrlParameters): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    [value ?? []].flat().map((item) => [name, String(item)]),
  );
  return new URLSearchParams(pairs).toString();
}

export function encodeBasicCredentials(username: string, password: string): string {
  return Buffer.from(`${username}:${password}`).toString("base64");
}

/** The HTTP client of every connector. All of its failures are `ProviderError`s without secrets. */
export class ApiClient {
  constructor(private readonly options: ApiClientOptions) {}

  /** Sends `request` and returns its 2xx response. */
  async send(request: ApiRequest): Promise<HttpResponse> {
    const response = await this.sendAuthorized(request);
    this.assertSuccess(response);
    return response;
  }

  async fetchJson<Body>(request: ApiRequest, schema: z.ZodType<Body>): Promise<Body> {
    const response = await this.send(request);
    return this.parseBody(parseJson(response.body.toString()), schema);
  }

  /** Like `fetchJson`, but returns null for status 404. */
  async findJson<Body>(request: ApiRequest, schema: z.ZodType<Body>): Promise<Body | null> {
    const response = await this.sendAuthorized(request);
    if (response.status === 404) return null;
    this.assertSuccess(response);
    return this.parseBody(parseJson(response.body.toString()), schema);
  }

  /** Downloads from a link that the provider returned. No credentials are sent to it. */
  async downloadPdf(link: string): Promise<Uint8Array> {
    let url = new URL(link);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const { headers, body } = await this.sendOnce({
        method: "GET",
        url,
        headers: { "user-agent": USER_AGENT },
      });
      if (body.subarray(0, PDF_SIGNATURE.length).toString() === PDF_SIGNATURE) return body;
      if (typeof headers.location !== "string") break;
      url = new URL(headers.location, url);
    }
    throw new ProviderError("provider-invalid-response", { provider: this.options.providerName });
  }

  parseBody<Body>(body: unknown, schema: z.ZodType<Body>): Body {
    const result = schema.safeParse(body);
    if (result.success) return result.data;
    throw new ProviderError("provider-invalid-response", {
      provider: this.options.providerName,
      field: result.error.issues[0]?.path.join(".") ?? "",
    });
  }

  /** Classifies a failure by its HTTP status, or by a status reported inside a 200 response. */
  createError(
    status: number,
    reason: string,
    headers: HttpResponse["headers"] = {},
  ): ProviderError {
    const { providerName, getSecrets } = this.options;
    return createResponseError(
      providerName,
      { status, headers },
      redactSecrets(reason, getSecrets()),
    );
  }

  private assertSuccess({ status, headers, body }: HttpResponse): void {
    if (status >= 200 && status < 300) return;
    const reason = this.options.errorSchema.safeParse(parseJson(body.toString())).data;
    throw this.createError(status, reason ?? "", headers);
  }

  private async sendAuthorized(request: ApiRequest): Promise<HttpResponse> {
    const { getAccessToken } = this.options;
    const accessToken = await getAccessToken?.();
    const response = await this.sendThrottled(this.buildRequest(request, accessToken));
    if (response.status !== 401 || !getAccessToken) return response;
    return this.sendThrottled(this.buildRequest(request, await getAccessToken(accessToken)));
  }

  private async sendThrottled(request: HttpRequest): Promise<HttpResponse> {
    const response = await this.sendOnce(request);
    const retryAfterMs = getRetryAfterMs(response) ?? Infinity;
    if (response.status !== 429 || retryAfterMs > MAX_INLINE_RETRY_DELAY_MS) return response;
    await delay(retryAfterMs);
    return this.sendOnce(request);
  }

  private async sendOnce(request: HttpRequest): Promise<HttpResponse> {
    try {
      return await this.options.transport(request);
    } catch (error) {
      if (error instanceof ProviderError) throw error;
      // Only the error's code is kept, because its message can contain a URL with an API key.
      const { code, name } = error as NodeJS.ErrnoException;
      throw new ProviderError("provider-unavailable", {
        provider: this.options.providerName,
        cause: typeof code === "string" ? code : name,
      });
    }
  }

  private buildRequest(
    { method = "GET", path, query, json, form }: ApiRequest,
    accessToken: string | undefined,
  ): HttpRequest {
    const queryString = encodeParameters({ ...this.options.query, ...query });
    const url = new URL(this.options.baseUrl + path + (queryString && `?${queryString}`));
    const headers = {
      accept: "application/json",
      "user-agent": USER_AGENT,
      ...this.options.headers,
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
    };
    if (json === undefined && form === undefined) return { method, url, headers };
    const contentType = form ? "application/x-www-form-urlencoded" : "application/json";
    const body = form ? encodeParameters(form) : JSON.stringify(json);
    return { method, url, headers: { ...headers, "content-type": contentType }, body };
  }
}
