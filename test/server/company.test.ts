import { getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { expect, test } from "vitest";

import { createAccount } from "../../dev/seed/accounts";
import { createTestCompany, createTestDependencies, createUniqueEmail } from "../support/backend";

const SETUP = {
  name: "Auto Kasacja",
  country: "PL",
  taxId: "1",
  wasteLicence: "L-1",
  invoicePrefix: "fv",
} as const;

const dependencies = createTestDependencies();

test("the country sets the currency, VAT rate and time zone", async () => {
  const founder = await createAccount(dependencies, { email: createUniqueEmail() });
  const { companyId } = await founder.call("company", "createCompany", SETUP);
  expect(await readRequired(getCompanyReference({ ...dependencies, companyId }))).toMatchObject({
    currency: "PLN",
    defaultVatRateBps: 2300,
    timeZone: "Europe/Warsaw",
  });
});

test("two concurrent setup requests create one company", async () => {
  const founder = await createAccount(dependencies, { email: createUniqueEmail() });
  const [first, second] = await Promise.all([
    founder.call("company", "createCompany", SETUP),
    founder.call("company", "createCompany", SETUP),
  ]);
  expect(second).toEqual(first);
});

test("a prefix of nine characters is rejected", async () => {
  const founder = await createAccount(dependencies, { email: createUniqueEmail() });
  await expect(
    founder.call("company", "createCompany", { ...SETUP, invoicePrefix: "ABCDEFGHI" }),
  ).rejects.toMatchObject({ code: "invalid-input", params: { field: "invoicePrefix" } });
});

test("the series can be changed only before its first invoice", async () => {
  const yard = await createTestCompany();
  const series = { invoicePrefix: "FT", nextInvoiceNo: 413 };
  await yard.admin.call("company", "updateInvoiceSeries", series);
  expect(await readRequired(getCompanyReference(yard))).toMatchObject(series);

  await getCompanyReference(yard).update({ invoiceYear: 2027 });
  await expect(yard.admin.call("company", "updateInvoiceSeries", series)).rejects.toMatchObject({
    code: "invoice-series-in-use",
  });
});
