import { omitBy } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import { EXPORT_TABLES } from "./export/exportTables";
import { formatExportRows } from "./export/formatExportRows";
import { checkFile } from "./import/checkFile";
import { COMPANY_COUNTRIES } from "../company/countries";
import { COUNTRY_CODES } from "../company/countryNames";
import { getPartId, PART_CONDITIONS, PART_GRADES, PART_SIDES } from "../stock/part";
import { PART_TYPES } from "../stock/partTypes";
import { FUELS, PAPERS_STATUSES, VEHICLE_STATES } from "../vehicles/vehicle";

const CODE_CHARACTERS = [..."00179AZaz ./-+=@';,\"äÇñß€🚗"];
const TEXT_CHARACTERS = [...CODE_CHARACTERS, "\n", "\t", "|"];

function generateText(characters = TEXT_CHARACTERS) {
  return fc
    .string({ unit: fc.constantFrom(...characters), maxLength: 10 })
    .map((text) => text.trim());
}

const text = generateText();
const requiredText = text.filter((value) => /\w/.test(value));
const code = generateText(CODE_CHARACTERS);
const upperCaseCode = fc.stringMatching(/^[A-Z0-9][A-Z0-9 -]{0,8}[A-Z0-9]$/);
const cents = fc.integer({ min: 0, max: 999_999_999 });
const status = fc.constantFrom("active", "archived");

const part = fc.record({
  sku: code.filter(Boolean),
  title: requiredText,
  condition: fc.constantFrom(...PART_CONDITIONS),
  oeRef: code,
  iamRefs: fc.uniqueArray(upperCaseCode, { maxLength: 3 }),
  location: code,
  quantity: fc.nat(1_000_000),
  priceCents: cents,
  costCents: cents,
  notes: text,
  partType: fc.constantFrom(null, ...PART_TYPES.map((partType) => partType.id)),
  side: fc.constantFrom(null, ...PART_SIDES),
  grade: fc.constantFrom(null, ...PART_GRADES),
  brand: text,
  weightGrams: fc.option(fc.integer({ min: 1, max: 5_000_000 })),
  status,
});

const vehicle = fc.record({
  plate: upperCaseCode,
  vin: fc.stringMatching(/^[A-HJ-NPR-Z0-9]{17}$/),
  make: requiredText,
  model: requiredText,
  year: fc.integer({ min: 1900, max: 2100 }),
  fuel: fc.constantFrom(...FUELS),
  massKg: fc.integer({ min: 1, max: 50_000 }),
  entryDate: fc
    .date({ min: new Date("2000-01-01"), max: new Date("2026-12-31"), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10)),
  state: fc.constantFrom(...VEHICLE_STATES),
  pricePaidCents: fc.option(cents),
  mileageKm: fc.option(fc.nat(9_999_999)),
  engineCode: upperCaseCode,
  gearboxCode: upperCaseCode,
  colour: text,
  papers: fc.constantFrom(null, ...PAPERS_STATUSES),
});

const customer = fc.record({
  id: fc.uuid(),
  name: requiredText,
  isBusiness: fc.boolean(),
  taxId: code,
  country: fc.constantFrom(...COUNTRY_CODES),
  email: fc.constantFrom("", "office@garage.example", "+parts@garage.example"),
  phone: code,
  address: fc.record({ street: text, postcode: code, city: text }),
  eInvoiceAddress: code,
  status,
});

const RECORDS = {
  parts: fc.uniqueArray(part, { minLength: 1, selector: ({ sku }) => getPartId(sku) }),
  vehicles: fc.uniqueArray(vehicle, { minLength: 1, selector: ({ vin }) => vin }),
  customers: fc.uniqueArray(customer, { minLength: 1, selector: ({ id }) => id }),
};

/** An empty value is exported as an empty cell, which the reader leaves out. */
function getExpectedValues({ address, ...fields }) {
  return omitBy({ ...fields, ...address }, (value) => value === null || value.length === 0);
}

test.each(Object.keys(RECORDS))("exported %s import again unchanged", (entity) =>
  fc.assert(
    fc.asyncProperty(
      RECORDS[entity],
      fc.constantFrom(...COMPANY_COUNTRIES),
      async (records, country) => {
        const table = EXPORT_TABLES[entity];
        const lookups = { findDonor: () => undefined, getPhotoUrl: String };
        const exportedRows = records.flatMap((record) =>
          table.listRows({ ...record, photos: [] }, lookups),
        );
        const csv = formatExportRows(
          { country, timeZone: "UTC" },
          table.fields,
          exportedRows,
          true,
        );

        const { rows, errors } = await checkFile(entity, {
          name: "export.csv",
          bytes: Buffer.from(csv),
        });

        expect(errors).toEqual([]);
        expect(rows.map((row) => row.values)).toEqual(records.map(getExpectedValues));
      },
    ),
    { seed: 20270108, numRuns: 100 },
  ),
);
