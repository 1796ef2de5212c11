import { apiErrorSchema } from "@bielora/core/channels/stockApi";
import { groupBy, mapValues } from "es-toolkit";
import { z } from "zod";

import { API_ROUTES, type ApiRoute } from "./apiRoutes";

function toJsonSchema(schema: z.ZodType): z.core.JSONSchema.JSONSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: "input" });
  return jsonSchema;
}

function describeContent(schema: z.ZodType): object {
  return { content: { "application/json": { schema: toJsonSchema(schema) } } };
}

function describeParameters({ input, path }: ApiRoute): object[] {
  return Object.entries(toJsonSchema(input).properties ?? {}).map(([name, schema]) => {
    const isInPath = path.includes(`{${name}}`);
    return { name, in: isInPath ? "path" : "query", required: isInPath, schema };
  });
}

function describeOperation(route: ApiRoute): object {
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: route.key.description,
    ...(route.inputSource === "url"
      ? { parameters: describeParameters(route) }
      : { requestBody: { required: true, ...describeContent(route.input) } }),
    responses: {
      [route.successStatus]: { description: "Success", ...describeContent(route.output) },
      default: { $ref: "#/components/responses/Error" },
    },
  };
}

export function buildOpenApiDocument(serverUrl: string): object {
  return {
    openapi: "3.1.0",
    info: { title: "Bielora API", version: "1" },
    servers: [{ url: serverUrl }],
    security: [{ apiKey: [] }],
    paths: mapValues(
      groupBy(API_ROUTES, (route) => route.path),
      (routes) =>
        Object.fromEntries(routes.map((route) => [route.method, describeOperation(route)])),
    ),
    components: {
      securitySchemes: { apiKey: { type: "http", scheme: "bearer" } },
      responses: {
        Error: {
          description:
            "400 invalid input, 401 unknown or revoked key, 403 wrong scope, 404 not found, " +
            "409 order cannot be cancelled, 413 body too large",
          ...describeContent(z.object({ error: apiErrorSchema })),
        },
      },
    },
  };
}
