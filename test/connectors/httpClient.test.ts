import { inspect } from "node:util";

import { messageSchema } from "@bielora/connectors/common/schemas";
import { ApiClient } from "@bielora/connectors/http/client";
import { type RequestHandler, Router } from "express";
import { expect, test } from "vitest";

import { respondWith, startFakeServer } from "./support/fakeServer";

const API_KEY = "secret/key+1";

/** Sends one request to a server that answers with `handler`, and returns the resulting error. */
async function sendFailingRequest(handler: RequestHandler, timeoutMs?: number) {
  const server = await startFakeServer(Router().use(handler), timeoutMs);
  const client = new ApiClient({
    transport: server.transport,
    providerName: "Provider",
    baseUrl: "https://provider.example",
    query: { api_key: API_KEY },
    getSecrets: () => [API_KEY],
    errorSchema: messageSchema,
  });
  return { server, error: await client.send({ path: "/items" }).catch((error) => error) };
}

test("times out when no response arrives", async () => {
  const { error } = await sendFailingRequest(() => {}, 50);
  expect(error).toMatchObject({ code: "provider-unavailable", params: { cause: "TimeoutError" } });
});

test("times out when the response body never ends", async () => {
  const { error } = await sendFailingRequest((_request, response) => void response.write("["), 200);
  expect(error).toMatchObject({ code: "provider-unavailable" });
});

test("aborts a response larger than 20 MB", async () => {
  const { error } = await sendFailingRequest(
    (_request, response) => void response.end(Buffer.alloc(21 * 1024 * 1024)),
  );
  expect(error.params.cause).toBe("UND_ERR_RES_EXCEEDED_MAX_SIZE");
});

test("does not follow a redirect", async () => {
  const { server, error } = await sendFailingRequest(respondWith(302, {}, { Location: "/other" }));
  expect(error).toMatchObject({ code: "provider-redirected", isRetryable: false });
  expect(server.requests).toHaveLength(1);
});

test("retries a persistent 429 only once", async () => {
  const { server, error } = await sendFailingRequest(respondWith(429, {}, { "Retry-After": "0" }));
  expect(error.code).toBe("provider-rate-limited");
  expect(server.requests).toHaveLength(2);
});

test.each([
  ["90", 90_000],
  ["Fri, 01 Jan 2100 00:00:00 GMT", 24 * 60 * 60 * 1000],
  ["Sat, 01 Jan 2000 00:00:00 GMT", 0],
  ["soon", null],
])("reads Retry-After %j as %s ms", async (header, retryAfterMs) => {
  const { error } = await sendFailingRequest(respondWith(503, {}, { "Retry-After": header }));
  expect(error.retryAfterMs).toBe(retryAfterMs);
});

test("treats a 403 with Retry-After as a rate limit", async () => {
  const { error } = await sendFailingRequest(respondWith(403, {}, { "Retry-After": "1800" }));
  expect(error).toMatchObject({ code: "provider-rate-limited", isRetryable: true });
});

test("redacts a URL-encoded API key that the provider echoes", async () => {
  const { error } = await sendFailingRequest(
    ({ url }, response) => void response.status(422).json({ message: `Invalid ${url}` }),
  );
  expect(error.params.reason).toBe("Invalid /items?api_key=***");
});

test("omits the URL from a network error", async () => {
  const { error } = await sendFailingRequest(({ socket }) => void socket.destroy());
  expect(error.code).toBe("provider-unavailable");
  expect(inspect(error, { depth: null })).not.toContain("api_key");
});
