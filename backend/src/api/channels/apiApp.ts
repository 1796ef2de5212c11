import { DomainError } from "@bielora/core/common/errors";
import cors from "cors";
import express, { type Express, type NextFunction, type Request, type Response } from "express";
import { error as logError } from "firebase-functions/logger";
import { ZodError } from "zod";

import { API_ROUTES, type ApiRoute } from "./apiRoutes";
import { buildOpenApiDocument } from "./openApiDocument";
import { getRawBody } from "./rawBody";
import { isContentionError } from "../../db/contention";
import type { Dependencies, DependenciesProvider } from "../../dependencies";
import { ApiError } from "../../domains/channels/api/apiError";
import { authenticateApiKey } from "../../domains/channels/api/authenticateApiKey";

const MAX_BODY_BYTES = 1_000_000;

function parseJsonBody(request: Request): unknown {
  try {
    return JSON.parse(getRawBody(request).toString());
  } catch {
    throw new ApiError(400, "invalid-input", "body: Expected JSON", "body");
  }
}

async function runRoute(
  dependencies: Dependencies,
  route: ApiRoute,
  request: Request,
): Promise<unknown> {
  if (getRawBody(request).length > MAX_BODY_BYTES) {
    throw new ApiError(413, "body-too-large", `The body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  const key = /^Bearer +(\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];
  const context = await authenticateApiKey(dependencies, key);
  if (!route.key.isMetBy(context.apiKey)) {
    throw new ApiError(403, "wrong-scope", route.key.description);
  }
  const input =
    route.inputSource === "body" ? parseJsonBody(request) : { ...request.query, ...request.params };
  return route.handle(context, route.input.parse(input));
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError && error.issues[0]) {
    const [issue] = error.issues;
    const unknownKeys = issue.code === "unrecognized_keys" ? issue.keys.slice(0, 1) : [];
    const field = [...issue.path, ...unknownKeys].join(".") || "body";
    return new ApiError(400, "invalid-input", `${field}: ${issue.message}`, field);
  }
  if (error instanceof DomainError) {
    return new ApiError(400, error.code, error.message, error.params.field?.toString());
  }
  if (error instanceof URIError) return new ApiError(400, "invalid-input", error.message, "path");
  if (isContentionError(error)) {
    return new ApiError(503, "server-busy", "The server is busy; the request is safe to repeat");
  }
  logError("API request failed", error);
  return new ApiError(500, "unexpected", "Internal error; the request is safe to repeat");
}

// Express identifies an error handler by its four parameters.
function sendError(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { status, code, message, field } = toApiError(error);
  if (status === 401) response.set("WWW-Authenticate", "Bearer");
  response.status(status).json({ error: { code, message, field } });
}

export function createApiApp(getDependencies: DependenciesProvider): Express {
  const app = express().disable("x-powered-by").disable("etag");
  app.use(cors({ methods: ["GET", "POST"], maxAge: 86_400 }));
  app.get("/v1/openapi.json", (_request, response) => {
    response.json(buildOpenApiDocument(`${getDependencies().functionsUrl}/api`));
  });
  for (const route of API_ROUTES) {
    app[route.method](route.path.replace(/\{(\w+)\}/g, ":$1"), async (request, response) => {
      const body = await runRoute(getDependencies(), route, request);
      response.status(route.successStatus).set("Cache-Control", "no-store").json(body);
    });
  }
  app.use((request) => {
    throw new ApiError(404, "not-found", `No route matches ${request.method} ${request.path}`);
  });
  return app.use(sendError);
}
