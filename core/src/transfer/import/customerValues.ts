import { compact, isUndefined, omitBy } from "es-toolkit";

import type { CustomerComponentName } from "./importFields";
import type { CustomerImportRow } from "./importRow";
import { FINAL_CONSUMER_TAX_ID } from "../../invoices/countries/portugal";

type CustomerCells = Partial<CustomerImportRow & Record<CustomerComponentName, string>>;

const FIVE_DIGIT_POSTCODE_COUNTRIES = ["DE", "ES", "FR", "IT"];
const HOUSE_NUMBER_FIRST_COUNTRIES = ["FR", "GB", "IE", "LU", "MT"];

function joinWords(...words: (string | undefined)[]): string | undefined {
  return compact(words).join(" ") || undefined;
}

/** Beside one half of a person's name, "Name" or "Nome" is the other half. */
function buildName({ companyName, firstName, name, lastName }: CustomerCells): string | undefined {
  if (companyName) return companyName;
  return firstName && lastName
    ? joinWords(firstName, lastName)
    : joinWords(firstName, name, lastName);
}

function buildStreet({ street, houseNumber }: CustomerCells, country: string): string | undefined {
  return HOUSE_NUMBER_FIRST_COUNTRIES.includes(country)
    ? joinWords(houseNumber, street)
    : joinWords(street, houseNumber);
}

/** Restores the leading zeros that a spreadsheet drops. */
function buildPostcode({ postcode }: CustomerCells, country: string): string | undefined {
  if (!FIVE_DIGIT_POSTCODE_COUNTRIES.includes(country)) return postcode;
  return postcode?.replace(/^[1-9]\d{1,3}$/, (digits) => digits.padStart(5, "0"));
}

/** Drops the number that Portuguese consumers share, and restores an Italian VAT number's zeros. */
function buildTaxId(cells: CustomerCells, country: string): string | undefined {
  const taxId = cells.taxId ?? cells.otherTaxId;
  if (taxId === FINAL_CONSUMER_TAX_ID) return undefined;
  if (country !== "IT") return taxId;
  return taxId?.replace(/^[1-9]\d{7,9}$/, (digits) => digits.padStart(11, "0"));
}

/** Converts the parsed cells of another program's row to the fields of a customer. */
export function buildCustomerValues(cells: CustomerCells, companyCountry: string | null): object {
  const isOwnExport = cells.id !== undefined;
  if (isOwnExport) return cells;
  const country = cells.country ?? companyCountry ?? "";
  const values = {
    ...cells,
    name: buildName(cells),
    street: buildStreet(cells, country),
    postcode: buildPostcode(cells, country),
    taxId: buildTaxId(cells, country),
    phone: cells.phone ?? cells.otherPhone,
  };
  return omitBy(values, isUndefined);
}
