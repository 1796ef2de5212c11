import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { getInvoiceReference, stampChanges } from "@bielora/backend/domains/invoices/records";
import { refreshOrderRevenue } from "@bielora/backend/domains/reports/refreshOrderRevenue";
import { ORDERS } from "@bielora/core/orders/order";
import { SALES_MONTHS } from "@bielora/core/reports/revenue";
import { PARTS } from "@bielora/core/stock/part";
import { REGISTER_TOTALS, REGISTER_TOTALS_ID } from "@bielora/core/waste/register";
import { sum } from "es-toolkit";
import { execa } from "execa";
import { getApp } from "firebase-admin/app";
import { type Firestore, getFirestore } from "firebase-admin/firestore";
import { describe, expect, test } from "vitest";

import type { SeededCompany } from "../../dev/seed/accounts";
import { insertCustomer } from "../../dev/seed/records/customers";
import { buildOrderLine, insertOrder } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { insertVehicle } from "../../dev/seed/records/vehicles";
import { planCounterAdvance } from "../../scripts/restore/advanceCounters";
import { planRecordCopy } from "../../scripts/restore/copyIssuedRecords";
import { applyRepairs } from "../../scripts/restore/repair";
import { createTestCompany } from "../support/backend";
import { issueCertificate } from "../support/certificates";
import { creditInvoice, issueNewInvoice, readInvoice } from "../support/invoices";
import { FIRESTORE_PROJECT_ID } from "../support/stack";

const SOURCE_DATABASE_ID = "before-restore";

function getDatabase(databaseId: string) {
  return getFirestore(getApp(FIRESTORE_PROJECT_ID), databaseId);
}

async function replaceCompany(companyId: string, source: Firestore, target: Firestore) {
  const company = await source.doc(`companies/${companyId}`).get();
  const collections = await company.ref.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  await target.recursiveDelete(target.doc(company.ref.path));
  const batch = target.batch();
  for (const document of [company, ...snapshots.flatMap((snapshot) => snapshot.docs)]) {
    batch.set(target.doc(document.ref.path), document.data());
  }
  await batch.commit();
}

/** Takes a backup, runs `doLostWork`, keeps its result as the source database, and restores the backup. */
async function restoreAfter<Result>(yard: SeededCompany, doLostWork: () => Promise<Result>) {
  await replaceCompany(yard.companyId, yard.firestore, getDatabase("backup"));
  const result = await doLostWork();
  await replaceCompany(yard.companyId, yard.firestore, getDatabase(SOURCE_DATABASE_ID));
  await replaceCompany(yard.companyId, getDatabase("backup"), yard.firestore);
  return result;
}

function planCopy(yard: SeededCompany) {
  return planRecordCopy(
    { companyId: yard.companyId, firestore: getDatabase(SOURCE_DATABASE_ID) },
    yard,
  );
}

async function restoreAndRepairAfter<Result>(
  yard: SeededCompany,
  doLostWork: () => Promise<Result>,
) {
  const result = await restoreAfter(yard, doLostWork);
  await applyRepairs(yard.firestore, await planCopy(yard));
  return result;
}

describe("with a source database", () => {
  test("the next invoice continues the series and chain of a lost one", async () => {
    const yard = await createTestCompany({ country: "ES" });
    const lostInvoice = await restoreAndRepairAfter(yard, () => issueNewInvoice(yard));
    expect(await issueNewInvoice(yard)).toMatchObject({
      sequence: 2,
      fiscalRecord: { previous: { hash: lostInvoice.fiscalRecord.hash } },
    });
  });

  test("an order that was invoiced after the backup gets no second invoice", async () => {
    const yard = await createTestCompany();
    const { id: orderId } = await insertOrder(yard, { state: "shipped" });
    const issueInvoice = () => yard.sales.call("invoices", "issueInvoice", { orderId });
    const lostResponse = await restoreAndRepairAfter(yard, issueInvoice);
    expect(await issueInvoice()).toEqual(lostResponse);
  });

  test("an invoice that was credited after the backup cannot be credited again", async () => {
    const yard = await createTestCompany();
    const invoice = await issueNewInvoice(yard);
    await restoreAndRepairAfter(yard, () => creditInvoice(yard, invoice));
    await expect(creditInvoice(yard, invoice)).rejects.toThrow("credit-exceeds-invoice");
  });

  test("a lost order is confirmed and shipped again to take its part out of stock", async () => {
    const yard = await createTestCompany();
    const part = await insertPart(yard, { quantity: 1 });
    const { orderId } = await restoreAndRepairAfter(yard, async () => {
      const customer = await insertCustomer(yard);
      return issueNewInvoice(yard, { customerId: customer.id, lines: [buildOrderLine(part)] });
    });
    const { version } = await readRequired(getCollection(yard, ORDERS).doc(orderId));
    await yard.sales.call("orders", "confirmOrder", { orderId, version });
    await yard.sales.call("orders", "shipOrder", { orderId, carrier: "", trackingNumber: "" });
    expect(await readRequired(getCollection(yard, PARTS).doc(part.id))).toMatchObject({
      quantity: 0,
      reserved: 0,
    });
  });

  test("damaged content in the source does not replace that of the backup", async () => {
    const yard = await createTestCompany();
    const invoice = await issueNewInvoice(yard);
    await restoreAndRepairAfter(yard, () =>
      getInvoiceReference(yard, invoice.id).update({ lines: [], state: "paid" }),
    );
    expect(await readInvoice(yard, invoice.id)).toMatchObject({
      lines: invoice.lines,
      state: "paid",
    });
  });

  test("the replacement of a lost certificate takes the next number", async () => {
    const yard = await createTestCompany();
    const vehicle = await insertVehicle(yard);
    await restoreAndRepairAfter(yard, () => issueCertificate(yard, vehicle.id));
    expect((await issueCertificate(yard, vehicle.id, 1)).number).toMatch(/-00002$/);
  });

  test("a second run has nothing to repair", async () => {
    const yard = await createTestCompany();
    await restoreAndRepairAfter(yard, async () => {
      await creditInvoice(yard, await issueNewInvoice(yard));
      await issueCertificate(yard, (await insertVehicle(yard)).id);
    });
    expect(await planCopy(yard)).toEqual([]);
  });

  test("a second run keeps a counter that was advanced since the first", async () => {
    const yard = await createTestCompany();
    const { series } = await restoreAndRepairAfter(yard, () => issueNewInvoice(yard));
    const lastNumbers = { invoices: [`${series}-00412`] };
    await applyRepairs(yard.firestore, await planCounterAdvance(yard, lastNumbers));
    await applyRepairs(yard.firestore, await planCopy(yard));
    expect((await issueNewInvoice(yard)).sequence).toBe(413);
  });

  test("a second run keeps a payment that was recorded since the first", async () => {
    const yard = await createTestCompany();
    const invoice = await restoreAndRepairAfter(yard, () => issueNewInvoice(yard));
    await getInvoiceReference(yard, invoice.id).update(stampChanges({ state: "paid" }));
    await applyRepairs(yard.firestore, await planCopy(yard));
    expect(await readInvoice(yard, invoice.id)).toMatchObject({ state: "paid" });
  });

  test("a lost credit note lowers the sales report", async () => {
    const yard = await createTestCompany();
    const invoice = await issueNewInvoice(yard);
    await refreshOrderRevenue(yard, invoice.orderId);
    await restoreAndRepairAfter(yard, () => creditInvoice(yard, invoice));
    const { docs } = await getCollection(yard, SALES_MONTHS).get();
    const amounts = docs.flatMap((month) => Object.values(month.data().netCentsByChannel));
    expect(sum(amounts)).toBe(0);
  });

  test("a company that has issued an invoice since the restore is refused", async () => {
    const yard = await createTestCompany();
    await restoreAfter(yard, () => issueNewInvoice(yard));
    const { number } = await issueNewInvoice(yard);
    await expect(planCopy(yard)).rejects.toThrow(`${number} is newer`);
  });

  test.each([
    [[], 1],
    [["--apply"], 2],
  ])("the command with %j leaves the next invoice number at %i", async (flags, nextInvoiceNo) => {
    const yard = await createTestCompany();
    await restoreAfter(yard, () => issueNewInvoice(yard));
    const options = ["--project", FIRESTORE_PROJECT_ID, "--source-database", SOURCE_DATABASE_ID];
    // The exit code is 1, because of the company that another test makes the command refuse.
    const { stdout } = await execa(
      "npm",
      ["run", "-s", "restore:repair", "--", ...options, ...flags],
      { reject: false },
    );
    expect(stdout).toContain(`${yard.companyId}: Copy the invoice counters`);
    expect(await readRequired(getCompanyReference(yard))).toMatchObject({ nextInvoiceNo });
  });
});

describe("with only the last numbers", async () => {
  const yard = await createTestCompany();
  const { series } = await issueNewInvoice(yard);

  async function advanceCounters(lastNumbers: object) {
    await applyRepairs(
      yard.firestore,
      await planCounterAdvance(yard, { invoices: [], ...lastNumbers }),
    );
  }

  test("invoices continue after the highest number ever given", async () => {
    await advanceCounters({ invoices: [`${series}-00412`] });
    await advanceCounters({ invoices: [`${series}-00007`] });
    expect((await issueNewInvoice(yard)).sequence).toBe(413);
  });

  test("certificates continue after the given number", async () => {
    await advanceCounters({ certificate: `COD-${series.slice(-4)}-00033` });
    const { number } = await issueCertificate(yard, (await insertVehicle(yard)).id);
    expect(number).toMatch(/-00034$/);
  });

  test("the register continues after the given entry", async () => {
    await advanceCounters({ registerEntry: 90 });
    const totals = await readRequired(getCollection(yard, REGISTER_TOTALS).doc(REGISTER_TOTALS_ID));
    expect(totals.lastNumber).toBe(90);
  });

  test.each(["OTHER-2027-00001", "INV-2972-00001", "412"])(
    "the number %s is refused",
    async (number) => {
      await expect(advanceCounters({ invoices: [number] })).rejects.toThrow(
        "is not in a current series",
      );
    },
  );
});
