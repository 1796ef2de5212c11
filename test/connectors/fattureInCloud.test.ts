import { describe, expect, test } from "vitest";

import { createFakeFattureInCloud } from "./fakes/fattureInCloud";
import { respondWith } from "./support/fakeServer";
import { connectIssuer, describeInvoicingScenarios } from "./support/invoicingScenarios";
import { buildOutgoingCreditNote, buildOutgoingInvoice } from "./support/outgoingDocuments";

describe("Fatture in Cloud", () => {
  describeInvoicingScenarios(createFakeFattureInCloud);

  test("offers the account's 0% VAT types for a special treatment", async () => {
    const { connector, connection } = await connectIssuer(createFakeFattureInCloud());
    const { marginVatTypeId } = await connector.loadOptions(connection);
    expect(marginVatTypeId.map(({ value }) => value)).toEqual(["30", "32"]);
  });

  test("asks for the VAT type of a treatment that has none selected", async () => {
    const { issueDocument } = await connectIssuer(createFakeFattureInCloud());
    const invoice = buildOutgoingInvoice("IT", { lines: [{ treatment: "reverseCharge" }] });
    await expect(issueDocument(invoice)).rejects.toMatchObject({ code: "provider-tax-missing" });
  });

  test("uses no number when the provider computes another total", async () => {
    const { fake, server, invoice, issueDocument } = await connectIssuer(
      createFakeFattureInCloud(),
    );
    server.interceptOnce(
      `${fake.createRoute}/totals`,
      respondWith(200, { data: { amount_gross: 109.81 } }),
    );
    await expect(issueDocument(invoice)).rejects.toMatchObject({
      code: "invoice-total-mismatch",
      params: { total: "109,81" },
    });
    expect(fake.getDocuments()).toEqual([]);
  });

  test("reports XML errors and sends nothing to SdI", async () => {
    const { fake, server, invoice, issueDocument } = await connectIssuer(
      createFakeFattureInCloud(),
    );
    const error = {
      message: "Invalid XML.",
      validation_result: { xml_errors: ["CAP is missing."] },
    };
    server.interceptOnce(
      "GET /c/12345/issued_documents/0/e_invoice/xml_verify",
      respondWith(422, { error }),
    );
    await expect(issueDocument(invoice)).rejects.toMatchObject({
      params: { reason: "Invalid XML. CAP is missing." },
    });
    expect(server.getRequests(fake.finalizeRoute)).toEqual([]);
  });

  test.each([
    ["processing", "pending"],
    ["sent", "accepted"],
    ["not_delivered", "accepted"],
    ["discarded", "rejected"],
  ])("maps the SdI status %s to the clearance %s", async (status, clearance) => {
    const { fake, connector, connection, invoice, issueDocument } = await connectIssuer(
      createFakeFattureInCloud(),
    );
    const { documentId } = await issueDocument(invoice);
    fake.getDocuments()[0].ei_status = status;
    expect(await connector.getDocument(connection, invoice, documentId)).toMatchObject({
      status,
      clearance,
    });
  });

  test.each([
    {
      name: "a business",
      buyer: { eInvoiceAddress: "abc1234" },
      entity: { vat_number: "01234567897", ei_code: "ABC1234" },
    },
    {
      name: "a consumer",
      buyer: { isBusiness: false, taxId: "RSSMRA80A01H501U" },
      entity: { tax_code: "RSSMRA80A01H501U", ei_code: "0000000" },
    },
    {
      name: "a foreign business",
      buyer: { country: "DE", taxId: "DE136695976" },
      entity: { country: "Germania", address_postal_code: "00000", ei_code: "XXXXXXX" },
    },
  ])("identifies $name to SdI", async ({ buyer, entity }) => {
    const { fake, issueDocument } = await connectIssuer(createFakeFattureInCloud());
    await issueDocument(buildOutgoingInvoice("IT", { buyer }));
    expect(fake.getDocuments()).toMatchObject([{ entity }]);
  });

  test("names the corrected invoice on a credit note", async () => {
    const { fake, invoice, issueDocument } = await connectIssuer(createFakeFattureInCloud());
    await issueDocument(buildOutgoingCreditNote(invoice, await issueDocument(invoice)));
    expect(fake.getDocuments()[1]).toMatchObject({
      type: "credit_note",
      ei_data: { invoice_number: "1/E", invoice_date: "2027-03-05" },
    });
  });
});
