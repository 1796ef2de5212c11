import { createSystemContext } from "@bielora/backend/auth/systemContext";
import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { authenticateApiKey } from "@bielora/backend/domains/channels/api/authenticateApiKey";
import { openConnection } from "@bielora/backend/domains/channels/connection/openConnection";
import { openStore, readOffer } from "@bielora/backend/domains/storefront/store";
import { DATA_FORMAT_VERSION } from "@bielora/core/company/company";
import { PARTS } from "@bielora/core/stock/part";
import { WASTE_REGISTER } from "@bielora/core/waste/register";
import { cloneDeepWith, sortBy } from "es-toolkit";
import { beforeEach, expect, test } from "vitest";

import sample from "./samples/firestoreV1.json";
import { createOperationCaller } from "../../dev/seed/accounts";
import { createTestCompany, createTestDependencies } from "../support/backend";
import { readInvoice } from "../support/invoices";
import { listRecords } from "../support/records";
import { connectAs } from "../support/rules";
import { exportCsv } from "../support/transfer";
import { buildCloseRequest, commitCommand } from "../support/vehicleCommands";

// The sample is a Spanish company as release 1.0 stored it. Never regenerate it; add a newer one
// beside it. Its part has 2 units, of which the order "confirmed" reserves 1.

const PART_ID = "A-1";

const dependencies = createTestDependencies({
  secretKey: sample.secretKey,
  getNow: () => new Date(sample.savedAt),
});
const yard = createSystemContext(dependencies, sample.companyId);
const callAsAdmin = createOperationCaller(dependencies, sample.adminToken);

function decodeValue(value) {
  if (value?.$date) return new Date(value.$date);
  if (value?.$bytes) return Buffer.from(value.$bytes, "base64");
}

function readPart() {
  return readRequired(getCollection(yard, PARTS).doc(PART_ID));
}

function commitAsAdmin(request) {
  const firestore = connectAs({ token: sample.adminToken });
  return commitCommand(yard, request, { firestore, userId: sample.adminToken.userId });
}

beforeEach(async () => {
  await yard.firestore.recursiveDelete(getCompanyReference(yard));
  const batch = yard.firestore.batch();
  for (const [documentPath, fields] of Object.entries(sample.documents)) {
    batch.set(yard.firestore.doc(documentPath), cloneDeepWith(fields, decodeValue));
  }
  await batch.commit();
});

test("a new company records the current format version", async () => {
  expect((await createTestCompany()).company.formatVersion).toBe(DATA_FORMAT_VERSION);
});

test("the current format version has a sample", async () => {
  expect((await readRequired(getCompanyReference(yard))).formatVersion).toBe(DATA_FORMAT_VERSION);
});

test.each([
  ["vehicles", 1],
  ["parts", 1],
  ["stockMoves", 8],
  ["customers", 1],
  ["orders", 5],
  ["invoices", 3],
])("version 1 %s are exported", async (entity, rowCount) => {
  expect(await exportCsv(callAsAdmin, entity)).toMatchObject({ rowCount });
});

test("the rules accept an edit of a version 1 part", async () => {
  await commitAsAdmin({
    type: "patchPart",
    input: { partId: PART_ID, changes: { location: "B-2" } },
  });
  expect(await readPart()).toMatchObject({ location: "B-2", version: 2 });
});

test("closing a version 1 vehicle continues the register", async () => {
  await commitAsAdmin(buildCloseRequest("vehicle"));
  await callAsAdmin("waste", "updateRegister", {});
  const entries = sortBy(await listRecords(yard, WASTE_REGISTER), ["number"]);
  expect(entries.slice(-2)).toMatchObject([
    { number: 13, kind: "partsRemoved" },
    { number: 14, kind: "hulkSent" },
  ]);
});

test("a version 1 draft order is confirmed", async () => {
  await callAsAdmin("orders", "confirmOrder", { orderId: "draft", version: 1 });
  expect(await readPart()).toMatchObject({ quantity: 2, reserved: 2 });
});

test("a version 1 confirmed order ships", async () => {
  await callAsAdmin("orders", "shipOrder", {
    orderId: "confirmed",
    carrier: "",
    trackingNumber: "",
  });
  expect(await readPart()).toMatchObject({ quantity: 1, reserved: 0 });
});

test("a new invoice continues the version 1 series and chain", async () => {
  const lastInvoice = await readInvoice(yard, sample.lastInvoiceId);
  const { invoiceId } = await callAsAdmin("invoices", "issueInvoice", { orderId: "shipped" });
  expect(await readInvoice(yard, invoiceId)).toMatchObject({
    sequence: 3,
    fiscalRecord: { previous: { hash: lastInvoice.fiscalRecord.hash } },
  });
});

test("a version 1 invoice renders as a PDF", async () => {
  const input = { invoiceId: sample.lastInvoiceId, format: "pdf" };
  const { contentBase64 } = await callAsAdmin("invoices", "getInvoiceFile", input);
  expect(atob(contentBase64)).toMatch(/^%PDF-/);
});

test("version 1 channel credentials decrypt", async () => {
  const { credentials } = await openConnection(yard, sample.channelId);
  expect(credentials).toEqual({ apiKey: expect.any(String) });
});

test("a version 1 API key authenticates", async () => {
  const { apiKey } = await authenticateApiKey(dependencies, sample.apiKey);
  expect(apiKey.label).toBe("Website");
});

test("a version 1 store offers its part", async () => {
  const { part } = await readOffer(await openStore(dependencies, "stored-data-v1"), PART_ID);
  expect(part).toMatchObject({ title: "Alternador", vehicle: { model: "Golf" } });
});
