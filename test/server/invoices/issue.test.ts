import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { readInvoiceSource, writeInvoice } from "@bielora/backend/domains/invoices/issueInvoice";
import { buildChannel, CHANNELS } from "@bielora/core/channels/channel";
import { EMPTY_ADDRESS } from "@bielora/core/common/validation";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import { DEFAULT_INVOICING_SETTINGS } from "@bielora/core/invoices/invoicingSettings";
import { formatSequence } from "@bielora/core/invoices/numbering";
import { renderInvoiceHtml } from "@bielora/core/invoices/print/renderInvoiceHtml";
import { ORDERS } from "@bielora/core/orders/order";
import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { insertCustomer } from "../../../dev/seed/records/customers";
import { insertOrder } from "../../../dev/seed/records/orders";
import { createTestCompany } from "../../support/backend";
import { creditInvoice, issueNewInvoice, readInvoice } from "../../support/invoices";

const NEW_ADDRESS = { street: "9 New Road", postcode: "D01 X000", city: "Dublin" };

function createYard({ now = "2027-03-15T10:00:00Z", ...options } = {}) {
  return createTestCompany({ ...options, dependencies: { getNow: () => new Date(now) } });
}

test("twenty invoices issued at once get consecutive numbers", async () => {
  const yard = await createYard();
  const invoices = await Promise.all(range(20).map(() => issueNewInvoice(yard)));
  const expected = range(1, 21).map((sequence) => `INV-2027-${formatSequence(sequence)}`);
  expect(invoices.map((invoice) => invoice.number).sort()).toEqual(expected);
});

test("the transaction alone keeps numbers unique when the counter lock is not held", async () => {
  const yard = await createYard();
  const orders = await Promise.all(range(2).map(() => insertOrder(yard, { state: "confirmed" })));
  const invoices = await Promise.all(
    orders.map((order) =>
      yard.firestore.runTransaction(async (transaction) =>
        writeInvoice(
          yard,
          transaction,
          await readInvoiceSource(yard, transaction, order),
          order,
          {},
        ),
      ),
    ),
  );
  expect(invoices.map((invoice) => invoice.sequence).sort()).toEqual([1, 2]);
});

test("two requests for one order give one invoice", async () => {
  const yard = await createYard();
  const order = await insertOrder(yard, { state: "confirmed" });
  const [first, second] = await Promise.all(
    [yard.admin, yard.sales].map((account) =>
      account.call("invoices", "issueInvoice", { orderId: order.id }),
    ),
  );
  expect(second).toEqual(first);
  expect(await readRequired(getCompanyReference(yard))).toMatchObject({ nextInvoiceNo: 2 });
});

test("the series restarts at midnight in the company's time zone", async () => {
  const yard = await createYard({ country: "ES", now: "2026-12-31T23:10:00Z" });
  await getCompanyReference(yard).update({ invoiceYear: 2026, nextInvoiceNo: 413 });
  const customer = await insertCustomer(yard, { country: "ES", taxId: "B12345674" });
  expect(await issueNewInvoice(yard, { customerId: customer.id })).toMatchObject({
    number: "FT-2027-00001",
    issueDate: "2027-01-01",
  });
});

test("a reprint shows the address and licence of the day of issue", async () => {
  const yard = await createYard();
  const customer = await insertCustomer(yard);
  const invoice = await issueNewInvoice(yard, { customerId: customer.id });
  await getCollection(yard, CUSTOMERS).doc(customer.id).update({ address: NEW_ADDRESS });
  await getCompanyReference(yard).update({ wasteLicence: "NEW-LICENCE" });

  const html = renderInvoiceHtml(await readInvoice(yard, invoice.id));
  expect(html).toContain(customer.address.street);
  expect(html).toContain(yard.company.wasteLicence);
});

test("an invoice takes the saved IBAN and payment term", async () => {
  const yard = await createYard();
  const fields = {
    ...DEFAULT_INVOICING_SETTINGS,
    iban: "ie29 aibk 9311 5212 3456 78",
    paymentTermDays: 14,
  };
  await yard.admin.call("invoices", "saveInvoicingSettings", fields);
  expect(await issueNewInvoice(yard)).toMatchObject({
    dueDate: "2027-03-29",
    seller: { iban: "IE29AIBK93115212345678" },
  });
});

describe("missing details", () => {
  test("are named, and no number is used", async () => {
    const yard = await createYard({ details: { address: EMPTY_ADDRESS } });
    const customer = await insertCustomer(yard, { address: EMPTY_ADDRESS });
    await expect(issueNewInvoice(yard, { customerId: customer.id })).rejects.toMatchObject({
      code: "invoice-details-missing",
      params: { details: "sellerAddress,buyerAddress" },
    });
    expect(await readRequired(getCompanyReference(yard))).toMatchObject({
      nextInvoiceNo: 1,
      invoiceYear: null,
    });
  });

  test("are saved for every later invoice", async () => {
    const yard = await createYard({ details: { address: EMPTY_ADDRESS } });
    const { id: customerId } = await insertCustomer(yard, { address: EMPTY_ADDRESS });
    const details = { sellerAddress: NEW_ADDRESS, buyerAddress: NEW_ADDRESS };
    await yard.admin.call("invoices", "saveRequiredDetails", { customerId, details });
    expect(await issueNewInvoice(yard, { customerId })).toMatchObject({
      seller: { address: NEW_ADDRESS },
      buyer: { address: NEW_ADDRESS },
    });
  });
});

describe("in one company", async () => {
  const yard = await createYard();

  function markPaid(invoiceId: string, payment = {}) {
    return yard.sales.call("invoices", "markInvoicePaid", {
      invoiceId,
      date: "2027-03-15",
      method: "cash",
      ...payment,
    });
  }

  test("sales staff cannot save the company's details", async () => {
    const input = { customerId: null, details: { sellerAddress: NEW_ADDRESS } };
    await expect(yard.sales.call("invoices", "saveRequiredDetails", input)).rejects.toThrow(
      "permission-denied",
    );
  });

  test("an IBAN with a wrong checksum is refused", async () => {
    const fields = { ...DEFAULT_INVOICING_SETTINGS, iban: "IE00AIBK93115212345678" };
    await expect(yard.admin.call("invoices", "saveInvoicingSettings", fields)).rejects.toThrow(
      "invalid-input",
    );
  });

  test.each(["draft", "cancelled"])("a %s order cannot be invoiced", async (state) => {
    await expect(issueNewInvoice(yard, { state })).rejects.toThrow("order-not-invoiceable");
  });

  test("a preview leaves the order without an invoice", async () => {
    const { id: orderId } = await insertOrder(yard, { state: "shipped" });
    const preview = await yard.sales.call("invoices", "previewInvoice", { orderId });
    expect(preview).toMatchObject({ error: null, content: { totalCents: 4920 } });
    expect(await readRequired(getCollection(yard, ORDERS).doc(orderId))).toMatchObject({
      invoiceId: null,
    });
  });

  test("a preview recognizes a marketplace order", async () => {
    await getCollection(yard, CHANNELS)
      .doc("market")
      .set(
        buildChannel({
          companyId: yard.companyId,
          kind: "marketplace",
          providerId: null,
          name: "Market",
          createdAt: yard.getNow(),
        }),
      );
    const order = await insertOrder(yard, { state: "confirmed", channel: "market" });
    expect(
      await yard.sales.call("invoices", "previewInvoice", { orderId: order.id }),
    ).toMatchObject({ isMarketplaceOrder: true });
  });

  test("a walk-in order can be invoiced to a customer", async () => {
    const customer = await insertCustomer(yard);
    const order = await insertOrder(yard, { state: "shipped" });
    const { invoiceId } = await yard.sales.call("invoices", "issueInvoice", {
      orderId: order.id,
      customerId: customer.id,
    });
    expect(await readInvoice(yard, invoiceId)).toMatchObject({ buyer: { name: customer.name } });
  });

  test("a walk-in order cannot be invoiced to a deleted customer", async () => {
    const { id: customerId } = await insertCustomer(yard, { status: "deleted" });
    const { id: orderId } = await insertOrder(yard, { state: "shipped" });
    await expect(
      yard.sales.call("invoices", "issueInvoice", { orderId, customerId }),
    ).rejects.toThrow("customer-deleted");
  });

  test("a deleted customer gets no new personal data", async () => {
    const { id: customerId } = await insertCustomer(yard, { status: "deleted" });
    const input = { customerId, details: { buyerAddress: NEW_ADDRESS } };
    await expect(yard.sales.call("invoices", "saveRequiredDetails", input)).rejects.toThrow(
      "customer-deleted",
    );
  });

  test("a due date before the issue date is refused", async () => {
    const order = await insertOrder(yard, { state: "shipped" });
    const input = { orderId: order.id, dueDate: "2027-03-14" };
    await expect(yard.sales.call("invoices", "issueInvoice", input)).rejects.toThrow(
      "due-date-in-past",
    );
  });

  test("marking an invoice paid twice keeps the first payment", async () => {
    const { id } = await issueNewInvoice(yard);
    await markPaid(id);
    await markPaid(id, { method: "card" });
    expect(await readInvoice(yard, id)).toMatchObject({
      state: "paid",
      payment: { method: "cash" },
    });
  });

  test("a payment can be removed", async () => {
    const { id } = await issueNewInvoice(yard);
    await markPaid(id);
    await yard.sales.call("invoices", "markInvoiceUnpaid", { invoiceId: id });
    expect(await readInvoice(yard, id)).toMatchObject({ state: "issued", payment: null });
  });

  test("a payment cannot be dated in the future", async () => {
    const { id } = await issueNewInvoice(yard);
    await expect(markPaid(id, { date: "2027-03-16" })).rejects.toThrow("payment-date-in-future");
  });

  test("a credited invoice cannot be marked paid", async () => {
    const invoice = await issueNewInvoice(yard);
    await creditInvoice(yard, invoice);
    await expect(markPaid(invoice.id)).rejects.toThrow("invoice-not-payable");
  });
});
