import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { API_KEYS } from "@bielora/core/channels/apiKey";
import { expect, test } from "vitest";

import { API_URL, createApiClient, sendApiRequest } from "./support/apiClient";
import { insertPart } from "../../../dev/seed/records/parts";
import { createTestCompany } from "../../support/backend";

const yard = await createTestCompany();
const readKeyRecord = ({ keyId }) => readRequired(getCollection(yard, API_KEYS).doc(keyId));

test.each(["", "blr_unknown"])("the key %j gets 401", async (key) => {
  expect(await sendApiRequest(key, "GET", "/v1/stock")).toMatchObject({
    status: 401,
    body: { error: { code: "unauthorized" } },
  });
});

test("a revoked key fails on the very next request", async () => {
  const client = await createApiClient(yard);
  expect((await client.get("/v1/stock")).status).toBe(200);
  await yard.admin.call("channels", "revokeApiKey", { keyId: client.keyId });
  expect((await client.get("/v1/stock")).status).toBe(401);
});

test("the key of a closed company gets 401", async () => {
  const closedYard = await createTestCompany();
  const client = await createApiClient(closedYard);
  await getCompanyReference(closedYard).update({ closedAt: new Date() });
  expect((await client.get("/v1/stock")).status).toBe(401);
});

test("a key is stored only as a hash", async () => {
  const client = await createApiClient(yard);
  const hashes = await yard.firestore
    .collection("apiKeyHashes")
    .where("keyId", "==", client.keyId)
    .get();
  const stored = [await readKeyRecord(client), hashes.docs[0].id, hashes.docs[0].data()];
  expect(JSON.stringify(stored)).not.toContain(client.key.slice(4, -4));
});

test("a request records the key's last use", async () => {
  const client = await createApiClient(yard);
  await client.get("/v1/stock");
  expect((await readKeyRecord(client)).lastUsedAt).toBeInstanceOf(Date);
});

test("a key cannot read another company's part", async () => {
  const { sku } = await insertPart(await createTestCompany());
  expect((await (await createApiClient(yard)).get(`/v1/stock/${sku}`)).status).toBe(404);
});

test.each([
  [{ scope: "stock" }, "/v1/stock"],
  [{ scope: "ecommerce", allowsChanges: true }, "/v1/stock"],
  [{ scope: "stock", allowsChanges: true }, "/v1/orders"],
  [{ scope: "stock" }, "/v1/orders/abc/cancel"],
])("a key with %o gets 403 from POST %s", async (fields, path) => {
  expect((await (await createApiClient(yard, fields)).post(path, {})).status).toBe(403);
});

test.each([
  ["/v1/stock?limit=0", "limit"],
  ["/v1/stock?limit=1001", "limit"],
  ["/v1/stock?limit=many", "limit"],
  ["/v1/stock?cursor=abc", "cursor"],
  ["/v1/stock?cursor=a&cursor=b", "cursor"],
  ["/v1/stock?changedSince=yesterday", "changedSince"],
  ["/v1/stock?changedSince=2027-01-01T00:00:00Z&reference=1K0", "reference"],
  [`/v1/stock/${"X".repeat(51)}`, "sku"],
  ["/v1/stock/%E0%A4", "path"],
])("GET %s gets 400 naming %s", async (path, field) => {
  const response = await (await createApiClient(yard)).get(path);
  expect(response).toMatchObject({ status: 400, body: { error: { field } } });
});

test("an oversized body gets 413", async () => {
  const client = await createApiClient(yard, { allowsChanges: true });
  expect((await client.post("/v1/stock", { items: "x".repeat(1_000_000) })).status).toBe(413);
});

test("malformed JSON sent as text/plain gets a JSON 400", async () => {
  const { key } = await createApiClient(yard, { allowsChanges: true });
  const response = await fetch(`${API_URL}/v1/stock`, {
    method: "POST",
    headers: { Authorization: `Bearer ${key}`, "Content-Type": "text/plain" },
    body: '{"items": [',
  });
  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ error: { code: "invalid-input", field: "body" } });
});

test("an unknown route gets a JSON 404", async () => {
  expect(await sendApiRequest("", "GET", "/v2/stock")).toMatchObject({
    status: 404,
    body: { error: { code: "not-found" } },
  });
});

test("a CORS preflight allows the Authorization header from any origin", async () => {
  const { headers } = await fetch(`${API_URL}/v1/stock`, {
    method: "OPTIONS",
    headers: { Origin: "https://yard.example", "Access-Control-Request-Headers": "authorization" },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-headers": "authorization",
  });
});
