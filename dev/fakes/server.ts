import { once } from "node:events";
import type { Server } from "node:http";

import express from "express";

import { getEndpoints, getPorts, LOOPBACK_HOST } from "../endpoints";
import type { InboxMessage } from "./inbox/client";
import { createInboxRouter } from "./inbox/router";
import { createMarketplaceRouter } from "./marketplace/router";

/** Serves the fakes that hold state, since each emulated function runs in its own process. */
export async function startFakesServer(
  basePort: number,
  onInboxMessage?: (message: InboxMessage) => void,
): Promise<Server> {
  const endpoints = getEndpoints(basePort);
  const server = express()
    .use("/inbox", createInboxRouter(endpoints, onInboxMessage))
    .use("/marketplace", createMarketplaceRouter(endpoints))
    .listen(getPorts(basePort).fakes, LOOPBACK_HOST);
  await once(server, "listening");
  return server;
}
