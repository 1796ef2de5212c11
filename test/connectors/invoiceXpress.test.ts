import { describe, expect, test } from "vitest";

import { createFakeInvoiceXpress } from "./fakes/invoiceXpress";
import { respondWith } from "./support/fakeServer";
import { connectIssuer, describeInvoicingScenarios } from "./support/invoicingScenarios";
import { buildOutgoingCreditNote, buildOutgoingInvoice } from "./support/outgoingDocuments";

describe("InvoiceXpress", () => {
  describeInvoicingScenarios(createFakeInvoiceXpress);

  test("sends the exemption code of a margin-scheme sale", async () => {
    const { fake, issueDocument } = await connectIssuer(createFakeInvoiceXpress());
    await issueDocument(buildOutgoingInvoice("PT", { lines: [{ treatment: "margin" }] }));
    expect(fake.getDocuments()).toMatchObject([
      { date: "05/03/2027", tax_exemption: "M13", items: [{ tax: { name: "Isento" } }] },
    ]);
  });

  test("refuses two exemptions on one document", async () => {
    const { issueDocument } = await connectIssuer(createFakeInvoiceXpress());
    const invoice = buildOutgoingInvoice("PT", {
      lines: [{ treatment: "margin" }, { treatment: "reverseCharge" }],
    });
    await expect(issueDocument(invoice)).rejects.toMatchObject({
      code: "provider-exemptions-mixed",
    });
  });

  test("applies a discount to the unit prices instead of adding a negative line", async () => {
    const { fake, issueDocument } = await connectIssuer(createFakeInvoiceXpress());
    await issueDocument(buildOutgoingInvoice("PT", { discountCents: 1000 }));
    expect(fake.getDocuments()[0].items).toMatchObject([{ quantity: 2, unit_price: 40 }]);
  });

  test("bills a walk-in sale to the final consumer", async () => {
    const { fake, issueDocument } = await connectIssuer(createFakeInvoiceXpress());
    await issueDocument(buildOutgoingInvoice("PT", { buyer: null }));
    expect(fake.getDocuments()[0].client.name).toBe("Consumidor Final");
  });

  test("uses the current details of a returning customer", async () => {
    const { fake, invoice, issueDocument } = await connectIssuer(createFakeInvoiceXpress());
    await issueDocument(invoice);
    await issueDocument({
      ...buildOutgoingInvoice("PT", { buyer: { name: "Garage Norte" } }),
      id: "invoice-2",
    });
    expect(fake.getDocuments().map(({ client }) => client.name)).toEqual([
      "Garage Central",
      "Garage Norte",
    ]);
  });

  test("links a credit note to its invoice", async () => {
    const { fake, invoice, issueDocument } = await connectIssuer(createFakeInvoiceXpress());
    const { number } = await issueDocument(
      buildOutgoingCreditNote(invoice, await issueDocument(invoice)),
    );
    expect(number).toBe("NC A/2");
    expect(fake.getDocuments()[1].owner_invoice_id).toBe(0);
  });

  test("returns no PDF while it is being rendered", async () => {
    const { server, connector, connection, invoice } =
      await connectIssuer(createFakeInvoiceXpress());
    server.interceptOnce("GET /api/pdf/0.json", respondWith(202));
    expect(await connector.downloadPdf(connection, invoice, "0")).toBeNull();
  });

  test("refuses an account name that would change the host", async () => {
    const { connector, connection } = await connectIssuer(createFakeInvoiceXpress());
    connection.settings.accountName = "other.example/";
    await expect(connector.testConnection(connection)).rejects.toMatchObject({
      code: "provider-settings-incomplete",
    });
  });
});
