import { toMerged } from "es-toolkit";
import { expect, test } from "vitest";

import { findViolations, validateRequestsAfterEachTest } from "./providerContracts";
import { createFakeFattureInCloud } from "../../connectors/fakes/fattureInCloud";
import { createFakeInvoiceXpress } from "../../connectors/fakes/invoiceXpress";
import { createFakePennylane } from "../../connectors/fakes/pennylane";
import { connectIssuer } from "../../connectors/support/invoicingScenarios";

// Importing a scenario file declares its tests here, where their requests are also validated.
import "../../connectors/fattureInCloud.test";
import "../../connectors/invoiceXpress.test";
import "../../connectors/pennylane.test";

validateRequestsAfterEachTest();

test.each([
  {
    name: "InvoiceXpress",
    createFake: createFakeInvoiceXpress,
    invalidFields: { invoice: { items: [{ unit_price: "45" }] } },
    expectedViolation: "items/0/unit_price",
  },
  {
    name: "Fatture in Cloud",
    createFake: createFakeFattureInCloud,
    invalidFields: { data: { type: "bill" } },
    expectedViolation: "data/type",
  },
  {
    name: "Pennylane",
    createFake: createFakePennylane,
    invalidFields: { invoice_lines: [{ vat_rate: "20" }] },
    expectedViolation: "invoice_lines/0/vat_rate",
  },
])(
  "the $name contract rejects an invalid value",
  async ({ createFake, invalidFields, expectedViolation }) => {
    const { fake, server, invoice, issueDocument } = await connectIssuer(createFake());
    await issueDocument(invoice);
    const [request] = server.getRequests(fake.createRoute);
    const body = toMerged(request.body, invalidFields);
    expect(findViolations({ ...request, body })).toEqual([
      expect.stringContaining(expectedViolation),
    ]);
  },
);
