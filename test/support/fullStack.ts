import { once } from "node:events";
import type { Server } from "node:http";
import path from "node:path";

import express from "express";

import { BASE_PORT } from "./stack";
import { LOOPBACK_HOST } from "../../dev/endpoints";
import { startFakesServer } from "../../dev/fakes/server";
import { startEmulators } from "../../dev/runtime/emulators";
import { PROJECT_ROOT } from "../../scripts/paths";
import { runExpoExport } from "../../scripts/runExpoExport";

interface FullStackOptions {
  dataDirectory?: string;
  /** Minifying, as a release does, makes a cold export much slower. */
  isMinified?: boolean;
}

/** Exports the dev entry's web bundle and serves it as a single-page app. */
async function startAppServer(isMinified: boolean): Promise<Server> {
  const devDirectory = path.join(PROJECT_ROOT, "dev");
  await runExpoExport(devDirectory, ["--platform=web", ...(isMinified ? [] : ["--no-minify"])]);
  const root = path.join(devDirectory, "dist");
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile("index.html", { root }))
    .listen(BASE_PORT, LOOPBACK_HOST);
  await once(server, "listening");
  return server;
}

/** Starts the web app, the three emulators and the fakes. Scheduled tasks do not run. */
export default async function startFullStack({
  dataDirectory,
  isMinified = false,
}: FullStackOptions): Promise<() => Promise<void>> {
  const [appServer, fakesServer, emulators] = await Promise.all([
    startAppServer(isMinified),
    startFakesServer(BASE_PORT),
    startEmulators({ basePort: BASE_PORT, includeFunctions: true, dataDirectory }),
  ]);
  return async () => {
    appServer.close();
    fakesServer.close();
    await emulators.stop();
  };
}
