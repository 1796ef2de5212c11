import { renderInvoicePdf } from "@bielora/backend/domains/invoices/files/renderInvoicePdf";
import { ProviderError } from "@bielora/core/channels/providerError";
import { EMPTY_ADDRESS } from "@bielora/core/common/validation";
import { paginateInvoice } from "@bielora/core/invoices/print/paginateInvoice";
import { describePrintedInvoice } from "@bielora/core/invoices/print/printedInvoice";
import { renderInvoiceHtml } from "@bielora/core/invoices/print/renderInvoiceHtml";
import { range } from "es-toolkit";

import { expect, test } from "./support/fixtures";
import { createFakeInvoicingConnector } from "../../dev/fakes/invoicing";
import { insertOrder } from "../../dev/seed/records/orders";
import { createTestCompany } from "../support/backend";
import { connectInvoicingSoftware, issueNewInvoice } from "../support/invoices";
import { createSampleIssuer } from "../support/sampleInvoices";
import { fillFields, getButton, getText, signIn } from "./support/ui";

test("Issue asks for the missing company address, and then continues", async ({ page }) => {
  const yard = await createTestCompany({ details: { address: EMPTY_ADDRESS } });
  const order = await insertOrder(yard, { state: "shipped" });
  await signIn(page, yard.admin, `/invoices/new?orderId=${order.id}`);
  await fillFields(page, { Note: "Collected in person" });

  await getButton(page, "Issue").click();
  await fillFields(page, {
    "Street and number": "9 New Road",
    Postcode: "D01 X000",
    City: "Dublin",
  });
  await getButton(page, "Save").click();
  await getButton(page, "Issue invoice").click();

  await expect(page.getByRole("heading", { name: /^INV-\d{4}-00001$/ })).toBeVisible();
  await expect(getText(page, /9 New Road/)).toBeVisible();
  await expect(getText(page, "Collected in person")).toBeVisible();
});

test("a failure at the invoicing software leads from the dashboard to a retry", async ({
  page,
}) => {
  const refusingConnector = {
    ...createFakeInvoicingConnector("IE"),
    createDraft: () =>
      Promise.reject(new ProviderError("provider-unauthorized", { provider: "Demo Books" })),
  };
  const yard = await createTestCompany({
    dependencies: { invoicingConnectors: [refusingConnector] },
  });
  await connectInvoicingSoftware(yard);
  await issueNewInvoice(yard);
  await signIn(page, yard.sales);

  await getButton(page, "Review invoices").click();
  await getButton(page, /Not issued yet/).click();
  await expect(getText(page, /Demo Books refused access/)).toBeVisible();
  await getButton(page, "Retry").click();

  await expect(page.getByRole("heading", { name: /^DEMO\// })).toBeVisible();
});

function countPdfPages(pdf: Buffer): number {
  return pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
}

const TITLES = {
  short: "Alternator",
  long: "SCHEINWERFER VORNE LINKS MIT KURVENLICHT UND STEUERGERÄT ".repeat(3),
};

for (const [titleLength, title] of Object.entries(TITLES)) {
  const lines = range(60).map((index) => ({ sku: `A-${index}`, title, unitPriceCents: 8950 }));
  const invoice = createSampleIssuer("PT").issueInvoice({ lines });
  const pageCount = paginateInvoice(describePrintedInvoice(invoice), "pt").length;

  test(`both PDFs of 60 ${titleLength} lines have exactly the pages that they number`, async ({
    page,
  }) => {
    await page.setContent(renderInvoiceHtml(invoice));
    for (const pdf of [
      await page.pdf({ preferCSSPageSize: true }),
      await renderInvoicePdf(invoice),
    ]) {
      expect(countPdfPages(pdf)).toBe(pageCount);
    }
  });

  test(`60 ${titleLength} lines fit the smallest printable area`, async ({ page }) => {
    await page.setContent(renderInvoiceHtml(invoice));
    await page.addStyleTag({ content: "@page { size: 168mm 247mm; margin: 0 }" });
    const pdf = await page.pdf({ preferCSSPageSize: true });
    expect(countPdfPages(pdf)).toBe(pageCount);
  });
}
