import { createFunctions } from "@bielora/backend/api/createFunctions";
import type { Dependencies } from "@bielora/backend/dependencies";
import { Router } from "express";

import { startHttpFunction } from "../../../support/httpFunction";

/** Serves every function from this process, under its deployed name. */
export async function startFunctionsServer(dependencies: Dependencies) {
  const functions = Object.entries(createFunctions(() => dependencies));
  const router = Router();
  for (const [name, handler] of functions) {
    router.use(`/${name}`, (request, response) => handler(request, response));
  }
  return {
    baseUrl: await startHttpFunction(router),
    endpointNames: functions
      .filter(([, handler]) => handler.__endpoint.httpsTrigger)
      .map(([name]) => name),
  };
}
