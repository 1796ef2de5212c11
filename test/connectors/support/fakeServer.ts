import { once } from "node:events";
import type { IncomingHttpHeaders } from "node:http";
import { type AddressInfo, connect } from "node:net";

import { createHttpTransport } from "@bielora/connectors/http/transport";
import express, { type RequestHandler, type Router } from "express";
import { onTestFinished } from "vitest";

export interface RecordedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: unknown;
}

const recordedRequests: RecordedRequest[] = [];

/** Returns every request that a fake server received since the previous call. */
export function takeRecordedRequests(): RecordedRequest[] {
  return recordedRequests.splice(0);
}

export function respondWith(status: number, body: unknown = {}, headers = {}): RequestHandler {
  return (_request, response) => void response.status(status).set(headers).send(body);
}

/** Lets the provider process the request, then closes the socket instead of responding. */
export const dropResponse: RequestHandler = (request, response, next) => {
  response.end = () => {
    request.socket.destroy();
    return response;
  };
  next();
};

/**
 * Serves `router` on loopback for the current test. The returned transport connects to that server
 * whatever the URL's host, so connectors keep their production URLs and no other host is reached.
 */
export async function startFakeServer(router: Router, timeoutMs = 30_000) {
  const requests: RecordedRequest[] = [];
  const interceptors: { route: string; handler: RequestHandler }[] = [];
  const app = express().use(express.json(), express.urlencoded());
  app.use((request, response, next) => {
    const { method, headers, body, originalUrl, path } = request;
    const url = new URL(`https://${headers.host}${originalUrl}`);
    const recordedRequest = { method, url, headers, body: structuredClone(body) };
    requests.push(recordedRequest);
    recordedRequests.push(recordedRequest);
    const index = interceptors.findIndex(({ route }) => route === `${method} ${path}`);
    if (index === -1) return next();
    return interceptors.splice(index, 1)[0].handler(request, response, next);
  });

  const server = app.use(router).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;

  return {
    requests,
    transport: createHttpTransport((_options, callback) => {
      const socket = connect(port, "127.0.0.1");
      once(socket, "connect").then(
        () => callback(null, socket),
        (error) => callback(error, null),
      );
    }, timeoutMs),
    /** Handles the next request to `route`, such as "POST /items", with `handler`. */
    interceptOnce(route: string, handler: RequestHandler) {
      interceptors.push({ route, handler });
    },
    getRequests(route: string) {
      return requests.filter(({ method, url }) => `${method} ${url.pathname}` === route);
    },
  };
}
