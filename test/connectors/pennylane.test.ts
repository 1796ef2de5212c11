import { describe, expect, test } from "vitest";

import { createFakePennylane } from "./fakes/pennylane";
import { respondWith } from "./support/fakeServer";
import { connectIssuer, describeInvoicingScenarios } from "./support/invoicingScenarios";
import { buildOutgoingCreditNote, buildOutgoingInvoice } from "./support/outgoingDocuments";

describe("Pennylane", () => {
  describeInvoicingScenarios(createFakePennylane);

  test.each([
    {
      name: "a business",
      buyer: {},
      customer: { name: "Garage Central", reg_no: "303265045", vat_number: "FR40303265045" },
    },
    {
      name: "a consumer with a one-word name",
      buyer: { isBusiness: false, name: "Atelier" },
      customer: { first_name: "Atelier", last_name: "-" },
    },
    {
      name: "a walk-in buyer",
      buyer: null,
      customer: { first_name: "Client", last_name: "Comptoir" },
    },
  ])("creates the customer for $name", async ({ buyer, customer }) => {
    const { fake, issueDocument } = await connectIssuer(createFakePennylane());
    await issueDocument(buildOutgoingInvoice("FR", { buyer }));
    expect(fake.customers).toMatchObject([customer]);
  });

  test("updates a returning customer instead of creating another", async () => {
    const { fake, invoice, issueDocument } = await connectIssuer(createFakePennylane());
    await issueDocument(invoice);
    await issueDocument({
      ...buildOutgoingInvoice("FR", { buyer: { name: "Garage du Nord" } }),
      id: "invoice-2",
    });
    expect(fake.customers).toMatchObject([{ name: "Garage du Nord" }]);
  });

  test("links a credit note on the retry after linking failed", async () => {
    const { fake, server, invoice, issueDocument } = await connectIssuer(createFakePennylane());
    const creditNote = buildOutgoingCreditNote(invoice, await issueDocument(invoice));
    server.interceptOnce(`${fake.createRoute}/0/link_credit_note`, respondWith(503));
    await expect(issueDocument(creditNote)).rejects.toMatchObject({ isRetryable: true });
    await issueDocument(creditNote);
    expect(fake.getDocuments()).toMatchObject([
      { id: 0 },
      { currency_amount: "-54.00", credited_invoice: { id: 0 } },
    ]);
  });
});
