import { randomUUID } from "node:crypto";

import { expect, test } from "vitest";

import { insertCustomer } from "../../../dev/seed/records/customers";
import { buildOrderLine } from "../../../dev/seed/records/orders";
import { createFakeFattureInCloud } from "../../connectors/fakes/fattureInCloud";
import { createFakeInvoiceXpress } from "../../connectors/fakes/invoiceXpress";
import { createFakePennylane } from "../../connectors/fakes/pennylane";
import { dropResponse, startFakeServer } from "../../connectors/support/fakeServer";
import { createTestCompany } from "../../support/backend";
import { issueNewInvoice, readInvoice } from "../../support/invoices";

/** Creates a company whose invoices are issued by the real connector for `fake`. */
async function createConnectedCompany(fake) {
  const server = await startFakeServer(fake.router);
  const connector = fake.createConnector(server.transport);
  const yard = await createTestCompany({
    country: fake.country,
    dependencies: { invoicingConnectors: [connector] },
  });
  const channelId = randomUUID();
  const values = { ...fake.settings, ...fake.credentials };
  await yard.admin.call("channels", "createChannel", {
    channelId,
    providerId: connector.descriptor.id,
  });
  await yard.admin.call("channels", "saveConnection", { connectionId: channelId, values });
  await yard.admin.call("channels", "enableChannel", { channelId });
  return { server, yard };
}

async function issueDomesticInvoice(yard) {
  const { country, taxId, address, defaultVatRateBps } = yard.company;
  const customer = await insertCustomer(yard, { country, taxId, address, isBusiness: true });
  const lines = [buildOrderLine(null, { vatRateBps: defaultVatRateBps })];
  return issueNewInvoice(yard, { customerId: customer.id, lines });
}

test.each([
  { name: "InvoiceXpress", createFake: createFakeInvoiceXpress },
  { name: "Fatture in Cloud", createFake: createFakeFattureInCloud },
  { name: "Pennylane", createFake: createFakePennylane },
])(
  "$name issues one document when the backend retries after a lost response",
  async ({ createFake }) => {
    const fake = createFake();
    const { server, yard } = await createConnectedCompany(fake);
    server.interceptOnce(fake.createRoute, dropResponse);
    const { id: invoiceId, failure } = await issueDomesticInvoice(yard);
    expect(failure.code).toBe("provider-unavailable");

    await yard.sales.call("invoices", "retryInvoice", { invoiceId });
    expect(await readInvoice(yard, invoiceId)).toMatchObject({
      state: "issued",
      number: fake.firstNumber,
    });
    expect(fake.getDocuments()).toHaveLength(1);
  },
);

test("a draft that InvoiceXpress taxes at another rate is not finalized", async () => {
  const fake = createFakeInvoiceXpress();
  const { server, yard } = await createConnectedCompany(fake);
  server.interceptOnce(fake.createRoute, ({ body }, _response, next) => {
    body.invoice.items[0].tax.name = "IVA6";
    next();
  });
  expect(await issueDomesticInvoice(yard)).toMatchObject({
    state: "draft",
    failure: { code: "invoice-total-mismatch" },
  });
  expect(server.getRequests(fake.finalizeRoute)).toEqual([]);
});
