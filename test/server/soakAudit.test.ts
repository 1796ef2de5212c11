import { COMMAND_RECEIPTS } from "@bielora/core/offline/runCommand";
import { PARTS } from "@bielora/core/stock/part";
import { runCommandTransaction } from "@bielora/frontend/src/services/offline/commandTransaction";
import { expect, test } from "vitest";

import { connectFakeChannel } from "../../dev/seed/records/channels";
import { buildOrderLine } from "../../dev/seed/records/orders";
import { insertPart } from "../../dev/seed/records/parts";
import { auditYard, INVARIANTS } from "../soak/audit/auditYard";
import { plantFault } from "../soak/audit/plantFault";
import { createTestCompany } from "../support/backend";
import { issueNewInvoice } from "../support/invoices";
import { listRecords } from "../support/records";
import { connectAs } from "../support/rules";

/** Creates a company with a committed command, an invoiced sale and a listing. */
async function createConsistentYard() {
  const yard = await createTestCompany({ country: "ES" });
  const part = await insertPart(yard, { quantity: 3 });
  await runCommandTransaction(
    connectAs(yard.operator),
    { companyId: yard.companyId, userId: yard.operator.userId },
    {
      id: "command",
      type: "adjustQuantity",
      input: { partId: part.id, delta: 1, reason: "adjust" },
    },
  );
  await issueNewInvoice(yard, { lines: [buildOrderLine(part, { vatRateBps: 2100 })] });
  await connectFakeChannel(yard);
  const clientState = {
    acknowledgements: [{ collection: COMMAND_RECEIPTS, id: "command" }],
    replicas: [await listRecords(yard, PARTS)],
  };
  return { yard, clientState };
}

test("the soak's audit finds no violation in consistent data", async () => {
  const { yard, clientState } = await createConsistentYard();
  expect(await auditYard(yard, clientState)).toEqual([]);
});

test.each(Object.keys(INVARIANTS))("the soak's audit finds a planted %s fault", async (name) => {
  const { yard, clientState } = await createConsistentYard();
  await plantFault(yard, name);
  const violations = await auditYard(yard, clientState);
  expect(violations.map((violation) => violation.invariantName)).toEqual([name]);
});
