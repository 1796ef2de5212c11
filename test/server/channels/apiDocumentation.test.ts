import { readFileSync } from "node:fs";

import Ajv from "ajv/dist/2020";
import addFormats from "ajv-formats";
import { expect, test } from "vitest";

import { createApiClient, sendApiRequest } from "./support/apiClient";
import { createTestCompany } from "../../support/backend";

// An `http` block with a request, followed by a `json` block with its response.
const EXAMPLE_PATTERN =
  /```http\n(\w+) (\S+)\nAuthorization: Bearer (\w+)\n(?:.+\n)*?(\n[^`]+)?```\s+```json\n([^`]+)```/g;

const documentation = readFileSync("docs/api.md", "utf8");
const yard = await createTestCompany();
const keys = {
  STOCK_KEY: (await createApiClient(yard)).key,
  SYNC_KEY: (await createApiClient(yard, { allowsChanges: true })).key,
  PARTNER_KEY: (await createApiClient(yard, { scope: "ecommerce" })).key,
};

/** Runs the examples in document order, since later ones use what earlier ones created. */
async function runExamples() {
  const examples = [];
  let orderId = "";
  for (const [, method, path, keyName, body, expected] of documentation.matchAll(EXAMPLE_PATTERN)) {
    const url = path.replace("ORDER_ID", orderId);
    const response = await sendApiRequest(keys[keyName], method, url, body && JSON.parse(body));
    orderId = response.body.id ?? orderId;
    examples.push({ method, path, response, expected });
  }
  return examples;
}

const examples = await runExamples();
const { body: openApi } = await sendApiRequest("", "GET", "/v1/openapi.json");

function findOperation({ method, path }) {
  const template = Object.keys(openApi.paths).find((candidate) =>
    new RegExp(`^${candidate.replace(/\{\w+\}/, "[^/]+")}$`).test(path.split("?")[0]),
  );
  return openApi.paths[template][method.toLowerCase()];
}

test("every request in the documentation is run", () => {
  expect(examples).toHaveLength(documentation.match(/```http/g).length);
});

test("every operation has an example", () => {
  const operations = Object.values(openApi.paths).flatMap(Object.values);
  expect(new Set(examples.map(findOperation))).toEqual(new Set(operations));
});

test.each(examples)("$method $path gets the documented response", ({ response, expected }) => {
  const matcher = JSON.parse(expected, (_key, value) =>
    value === "…" ? expect.any(String) : value,
  );
  expect(response.body).toMatchObject(matcher);
});

test.each(examples)("the response to $method $path matches the OpenAPI document", (example) => {
  const { status, body } = example.response;
  const { content } =
    findOperation(example).responses[status] ?? openApi.components.responses.Error;
  const validate = addFormats(new Ajv()).compile(content["application/json"].schema);
  validate(body);
  expect(validate.errors).toBeNull();
});
