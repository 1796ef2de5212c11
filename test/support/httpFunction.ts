import { once } from "node:events";

import express, { type RequestHandler } from "express";
import { afterAll } from "vitest";

import { LOOPBACK_HOST } from "../../dev/endpoints";

const PARSER_OPTIONS = {
  limit: "32mb",
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
};

/**
 * Serves `handler` behind the body parsers of the Cloud Functions runtime, and returns its base URL.
 * Call it at the top level of a test file.
 */
export async function startHttpFunction(handler: RequestHandler): Promise<string> {
  const server = express()
    .use(
      express.json(PARSER_OPTIONS),
      express.text(PARSER_OPTIONS),
      express.urlencoded({ ...PARSER_OPTIONS, extended: true }),
      express.raw({ ...PARSER_OPTIONS, type: "*/*" }),
      handler,
    )
    .listen(0, LOOPBACK_HOST);
  afterAll(() => void server.close());
  await once(server, "listening");
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}
