import { API_ROUTES } from "@bielora/backend/api/channels/apiRoutes";
import { STORE_ROUTES } from "@bielora/backend/api/storefront/storeRoutes";
import { CONTRACTS } from "@bielora/core/contracts";
import { uniq } from "es-toolkit";
import pLimit from "p-limit";
import { describe, expect, test } from "vitest";

import { startFunctionsServer } from "./support/functionsServer";
import {
  INVALID_VALUES,
  listAcceptedMutations,
  listInvalidValues,
  listMutations,
  listUnusualValues,
  sampleInvalidValue,
  UNUSUAL_TEXTS,
} from "./support/mutations";
import { spyOnWrites } from "./support/writeSpy";
import { connectFakeChannel } from "../../../dev/seed/records/channels";
import { insertPart } from "../../../dev/seed/records/parts";
import { enableStorefront } from "../../../dev/seed/storefront";
import { createTestCompany } from "../../support/backend";

// With a fixed clock, only the first request of an API key writes its `lastUsedAt`.
const now = new Date();
const yard = await createTestCompany({ dependencies: { getNow: () => now } });
const part = await insertPart(yard, { quantity: 1000 });
const channel = await connectFakeChannel(yard);
const slug = "bad-input-yard";
await enableStorefront(yard, { slug });
const { baseUrl, endpointNames } = await startFunctionsServer(yard);
const stockKey = await createApiKey("stock");
const ecommerceKey = await createApiKey("ecommerce");
for (const path of ["/api/v1/stock", "/api/v1/orders/a", `/store/${slug}/en`]) {
  await sendRequest({ method: "GET", path });
}

const BAD_URL_VALUES = [
  ...["%", "%zz", "%E0%A4%A", "%ED%A0%80", "a%00b", "a%0D%0Ab", "A".repeat(3000)],
  ...UNUSUAL_TEXTS.map(encodeURIComponent),
];

const MALFORMED_BODIES = {
  ...INVALID_VALUES,
  "empty body": "",
  "truncated JSON": '{"data": {"items": [',
  "invalid UTF-8": Buffer.from([0x7b, 0xff, 0xfe, 0x7d]),
  "prototype keys": '{"__proto__": {"data": 1}, "constructor": 1}',
};

const ADDRESS = { street: "5 Dock Road", postcode: "H91", city: "Galway" };
const BUYER = { name: "Harbour Garage", email: "buyer@test.example", phone: "1", country: "IE" };

const API_BODIES = {
  writeStock: {
    items: [
      { sku: "A-1", title: "Door", iamRefs: ["A"], location: "B", price: "1.00", quantity: 1 },
    ],
  },
  placeOrder: {
    customer: { ...BUYER, isBusiness: true, taxId: "IE1234567T", address: ADDRESS },
    lines: [{ sku: part.sku, qty: 1 }],
    shipping: "1.00",
    externalId: "WEB-1",
  },
};

/** `*` stands for the path segment under test. */
const PATH_TEMPLATES = [
  ...API_ROUTES.map(({ method, path }) => [method, `/api${path.replace(/\{\w+\}/, "*")}`]),
  ...STORE_ROUTES.map(({ method, path }) => [
    method === "post" ? "post" : "get",
    `/store/${slug}/en${path.replace(/[:*]\w+/, "*")}`,
  ]),
  ["get", "/api/*"],
  ["get", "/store/*"],
  ["get", `/store/${slug}/*`],
  ["get", `/store/${slug}/sitemap-*.xml`],
  ["get", "/photo/*/full/a.jpg"],
  ["get", `/photo/${yard.companyId}/*/a.jpg`],
  ["get", `/photo/${yard.companyId}/full/*.jpg`],
  ["post", `/webhook/channels/*/${channel.id}`],
  ["post", `/webhook/channels/${yard.companyId}/*`],
  ["post", "/webhook/providers/*"],
].filter(([, template]) => template.includes("*"));

interface TestRequest {
  method: string;
  path: string;
  body?: string | Buffer;
  contentType?: string;
  description?: string;
}

async function createApiKey(scope: "stock" | "ecommerce"): Promise<string> {
  const fields = { label: scope, scope, allowsChanges: true };
  return (await yard.admin.call("channels", "createApiKey", fields)).key;
}

async function sendRequest({ method, path, body, contentType = "application/json" }: TestRequest) {
  const key = path.startsWith("/api/v1/orders") ? ecommerceKey : stockKey;
  const headers = {
    "Content-Type": contentType,
    ...(path.startsWith("/api/") && { Authorization: `Bearer ${key}` }),
  };
  const response = await fetch(baseUrl + path, { method, headers, body, redirect: "manual" });
  return { status: response.status, headers: response.headers, text: await response.text() };
}

function collectStatuses(requests: TestRequest[], concurrency: number) {
  return pLimit(concurrency).map(requests, async (request) => ({
    request: request.description ?? request.path.slice(0, 120),
    status: (await sendRequest(request)).status,
  }));
}

async function expectRefusals(requests: TestRequest[]): Promise<void> {
  const { getWriteCount } = spyOnWrites();
  const results = await collectStatuses(requests, 10);
  expect(results.filter(({ status }) => status < 400 || status >= 500)).toEqual([]);
  expect(getWriteCount()).toBe(0);
}

/** Sends one request at a time, because an accepted one may write. */
async function expectNoServerError(requests: TestRequest[]): Promise<void> {
  const results = await collectStatuses(requests, 1);
  expect(results.filter(({ status }) => status >= 500)).toEqual([]);
}

function buildMalformedRequests(path: string, contentType?: string): TestRequest[] {
  const request = { method: "POST", path, contentType };
  return Object.entries(MALFORMED_BODIES).map(([description, body]) => {
    return { ...request, description, body };
  });
}

function buildMutatedRequests(path: string, validBody: object, listValues): TestRequest[] {
  return listMutations(validBody, listValues).map(({ description, applyTo }) => {
    return { method: "POST", path, description, body: applyTo(validBody) };
  });
}

function buildQueryRequests(path: string, parameterNames: string[]): TestRequest[] {
  const queries = parameterNames.flatMap((name) => [
    ...BAD_URL_VALUES.map((value) => `${name}=${value}`),
    ...["-1", "1e308", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00"].map(
      (value) => `${name}=${value}`,
    ),
    `${name}=a&${name}=b`,
    `${name}[toString]=a&${name}[valueOf]=a`,
  ]);
  return queries.map((query) => ({ method: "GET", path: `${path}?${query}` }));
}

test("every HTTPS endpoint is covered by this file", () => {
  const coveredNames = uniq(PATH_TEMPLATES.map(([, template]) => template.split("/")[1]));
  expect([...coveredNames, "oauthCallback"].sort()).toEqual(endpointNames.sort());
});

test.each(PATH_TEMPLATES)("%s %s refuses a bad path segment", async (method, template) => {
  await expectRefusals(
    BAD_URL_VALUES.map((value) => ({ method, path: template.replace("*", value) })),
  );
});

describe.each(API_ROUTES.filter((route) => route.inputSource === "body"))("POST $path", (route) => {
  const path = `/api${route.path}`;
  const validBody = API_BODIES[route.operationId];

  test.each(["application/json", "text/plain"])("refuses a malformed %s body", async (type) => {
    await expectRefusals(buildMalformedRequests(path, type));
  });

  test("validates every field against every invalid value", () => {
    expect(listAcceptedMutations(route.input, validBody, listInvalidValues)).toEqual([]);
  });

  test("refuses an invalid value in any field", async () => {
    await expectRefusals(buildMutatedRequests(path, validBody, sampleInvalidValue));
  });

  test("handles an unusual value in any field", async () => {
    await expectNoServerError(buildMutatedRequests(path, validBody, listUnusualValues));
  });

  test("accepts the unchanged body", async () => {
    const { status } = await sendRequest({ method: "POST", path, body: JSON.stringify(validBody) });
    expect(status).toBe(route.successStatus);
  });
});

test.each([
  ["/api/v1/stock", ["limit", "cursor", "changedSince", "reference"]],
  [`/store/${slug}/en/parts`, ["q", "make", "model", "group", "condition", "sort", "page"]],
])("GET %s handles bad query parameters", async (path, parameterNames) => {
  await expectNoServerError(buildQueryRequests(path, parameterNames));
});

test("the OAuth callback redirects bad parameters to the app, which reports the failure", async () => {
  for (const request of buildQueryRequests("/oauthCallback", ["state", "code"])) {
    const { headers } = await sendRequest(request);
    expect(headers.get("Location")?.split("?")[0]).toBe(`${yard.appUrl}/channels/authorize`);
  }
});

test("the OAuth callback drops a code that is too long for a response header", async () => {
  const path = `/oauthCallback?state=a&code=${"!".repeat(12_000)}`;
  const { headers } = await sendRequest({ method: "GET", path });
  expect(headers.get("Location")).toBe(`${yard.appUrl}/channels/authorize?state=a&code=`);
});

test("a channel's webhook refuses a malformed body", async () => {
  await expectRefusals(buildMalformedRequests(`/webhook/channels/${yard.companyId}/${channel.id}`));
});

describe("the store's order form", () => {
  const path = `/store/${slug}/en/parts/${part.id}/order`;
  const contentType = "application/x-www-form-urlencoded";
  const validForm = { ...BUYER, ...ADDRESS, delivery: "shipping", quantity: "1" };

  test.each([contentType, "application/json"])("refuses a malformed %s body", async (type) => {
    await expectRefusals(buildMalformedRequests(path, type));
  });

  test("refuses an invalid value in any field", async () => {
    await expectRefusals(buildMutatedRequests(path, validForm, listInvalidValues));
  });

  test("accepts the unchanged form", async () => {
    const body = new URLSearchParams(validForm).toString();
    expect((await sendRequest({ method: "POST", path, body, contentType })).status).toBe(200);
  });
});

describe.each(Object.keys(CONTRACTS))("callable %s", (callableName) => {
  const path = `/${callableName}`;

  test("refuses a malformed body", async () => {
    await expectRefusals(buildMalformedRequests(path));
  });

  test.each([
    ["deep nesting", INVALID_VALUES["nested lists"]],
    ["an unknown @type", '{"@type": "unknown"}'],
    ["an operation named constructor", '{"operation": "constructor", "input": {}}'],
  ])("answers %s with invalid-input", async (_description, data) => {
    const { status, text } = await sendRequest({ method: "POST", path, body: `{"data": ${data}}` });
    expect([status, JSON.parse(text).error.message]).toEqual([400, "invalid-input"]);
  });
});

describe("the limits of a callable's body", () => {
  /** Validation ignores the unknown field `padding`, which is at depth 4. */
  async function getStatus(paddingJson: string): Promise<number> {
    const body = `{"data": {"operation": "getSignInOptions", "input": {"padding": ${paddingJson}}}}`;
    return (await sendRequest({ method: "POST", path: "/access", body })).status;
  }

  test("allow 20 levels", async () => {
    expect(await getStatus("[".repeat(17) + "]".repeat(17))).toBe(200);
    expect(await getStatus("[".repeat(18) + "]".repeat(18))).toBe(400);
  });

  test("allow 10 MB", async () => {
    expect(await getStatus(JSON.stringify("A".repeat(9_999_000)))).toBe(200);
    expect(await getStatus(JSON.stringify("A".repeat(10_000_000)))).toBe(400);
  });
});
