/**
 * Operations that the connectors use and the contract files lack. They are this project's
 * own descriptions, so they catch a malformed request but do not show that the provider accepts it.
 */

function buildParameter(location: "path" | "query", name: string, schema: object) {
  return { in: location, name, schema };
}

export const WOOCOMMERCE_SUPPLEMENT = {
  "/settings/{group_id}/{id}": {
    get: {
      parameters: [
        buildParameter("path", "group_id", { enum: ["general", "products", "tax"] }),
        buildParameter("path", "id", { type: "string", pattern: "^woocommerce_" }),
      ],
    },
  },
};

function buildOvokoOperation(...parameters: object[]) {
  const properties = {
    username: { type: "string" },
    password: { type: "string" },
    user_token: { type: "string" },
  };
  const schema = { type: "object", properties, required: Object.keys(properties) };
  const requestBody = {
    required: true,
    content: { "application/x-www-form-urlencoded": { schema } },
  };
  return { post: { parameters, requestBody } };
}

const OVOKO_SEARCH_OPERATION = buildOvokoOperation(
  buildParameter("query", "external_ids", { type: "string" }),
  buildParameter("query", "page", { type: "integer", minimum: 1 }),
  buildParameter("query", "limit", { type: "integer", minimum: 1, maximum: 100 }),
);

export const OVOKO_SUPPLEMENT = {
  "/get/categories": buildOvokoOperation(),
  "/get/part_quality": buildOvokoOperation(),
  "/get/car_status": buildOvokoOperation(),
  "/get/car_brands": buildOvokoOperation(),
  "/get/car_models/{brand_id}": buildOvokoOperation(
    buildParameter("path", "brand_id", { type: "integer" }),
  ),
  "/v2/get/cars": OVOKO_SEARCH_OPERATION,
  "/v2/get/parts": OVOKO_SEARCH_OPERATION,
};

/** The parameters of each grant type in RFC 6749 and RFC 7636. No provider's file has its token endpoint. */
function buildGrantSchema(grantType: string, required: string[], optional: string[]) {
  const names = [...required, ...optional, "client_id", "client_secret"];
  const properties = Object.fromEntries(
    names.map((name) => [name, { type: "string", minLength: 1 }]),
  );
  return {
    properties: { ...properties, grant_type: { enum: [grantType] } },
    required: ["grant_type", ...required],
  };
}

const GRANT_SCHEMA = {
  anyOf: [
    buildGrantSchema("authorization_code", ["code", "redirect_uri"], ["code_verifier"]),
    buildGrantSchema("refresh_token", ["refresh_token"], ["scope"]),
    buildGrantSchema("client_credentials", [], ["scope"]),
  ],
};

export const OAUTH_TOKEN_DOCUMENT = {
  paths: {
    "/token": {
      post: {
        requestBody: {
          required: true,
          content: { "application/x-www-form-urlencoded": { schema: GRANT_SCHEMA } },
        },
      },
    },
  },
};
