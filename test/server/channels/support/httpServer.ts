import { once } from "node:events";

import express, { type Express } from "express";
import { afterAll } from "vitest";

import { LOOPBACK_HOST } from "../../../../dev/endpoints";

/** Serves `app` as Cloud Functions does, with the body already read. Returns the base URL. */
export async function startHttpFunction(app: Express): Promise<string> {
  const saveRawBody = (request, _response, rawBody) => Object.assign(request, { rawBody });
  const server = express()
    .use(express.raw({ type: "*/*", limit: "32mb", verify: saveRawBody }), app)
    .listen(0, LOOPBACK_HOST);
  afterAll(() => void server.close());
  await once(server, "listening");
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}
