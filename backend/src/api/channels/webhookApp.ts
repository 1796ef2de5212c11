import type { InboundRequest } from "@bielora/core/channels/connector";
import { documentIdSchema } from "@bielora/core/common/validation";
import { mapValues } from "es-toolkit";
import express, { type Express, type Request } from "express";
import { z } from "zod";

import { getRawBody } from "./rawBody";
import { createSystemContext } from "../../auth/systemContext";
import type { Dependencies, DependenciesProvider } from "../../dependencies";
import { handleChannelWebhook, handleProviderRequest } from "../../domains/channels/webhooks";

const channelPathSchema = z.object({ companyId: documentIdSchema, channelId: z.uuid() });

function toInboundRequest({ functionsUrl }: Dependencies, request: Request): InboundRequest {
  return {
    method: request.method,
    url: `${functionsUrl}/webhook${request.path}`,
    query: Object.fromEntries(new URL(request.url, functionsUrl).searchParams),
    headers: mapValues(request.headers, (value) => value?.toString()),
    rawBody: getRawBody(request).toString(),
  };
}

export function createWebhookApp(getDependencies: DependenciesProvider): Express {
  const app = express().disable("x-powered-by");
  app.post("/channels/:companyId/:channelId", async (request, response) => {
    const path = channelPathSchema.safeParse(request.params).data;
    if (!path) {
      response.sendStatus(404);
      return;
    }
    const context = createSystemContext(getDependencies(), path.companyId);
    const inboundRequest = toInboundRequest(context, request);
    response.sendStatus(await handleChannelWebhook(context, path.channelId, inboundRequest));
  });
  app.all("/providers/:providerId", async (request, response) => {
    const dependencies = getDependencies();
    const { status, body = {} } = await handleProviderRequest(
      dependencies,
      request.params.providerId,
      toInboundRequest(dependencies, request),
    );
    response.status(status).json(body);
  });
  return app;
}
