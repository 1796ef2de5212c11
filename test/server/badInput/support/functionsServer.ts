import { once } from "node:events";

import { createFunctions } from "@bielora/backend/api/createFunctions";
import type { Dependencies } from "@bielora/backend/dependencies";
import express from "express";
import { afterAll } from "vitest";

import { LOOPBACK_HOST } from "../../../../dev/endpoints";

const PARSER_OPTIONS = {
  limit: "32mb",
  verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
};

/** Serves the functions from this process, behind the body parsers that their runtime applies. */
export async function startFunctionsServer(dependencies: Dependencies) {
  const functions = Object.entries(createFunctions(() => dependencies));
  const app = express().use(
    express.json(PARSER_OPTIONS),
    express.text(PARSER_OPTIONS),
    express.urlencoded({ ...PARSER_OPTIONS, extended: true }),
    express.raw({ ...PARSER_OPTIONS, type: "*/*" }),
  );
  for (const [name, handler] of functions) {
    app.use(`/${name}`, (request, response) => handler(request, response));
  }
  const server = app.listen(0, LOOPBACK_HOST);
  afterAll(() => void server.close());
  await once(server, "listening");
  return {
    baseUrl: `http://${LOOPBACK_HOST}:${server.address().port}`,
    endpointNames: functions
      .filter(([, handler]) => handler.__endpoint.httpsTrigger)
      .map(([name]) => name),
  };
}
