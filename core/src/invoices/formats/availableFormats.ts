import { getDomesticBusinessBuyer, type XmlFormat } from "../countries/countryRules";
import { getCountryRules } from "../countries/getCountryRules";
import type { IssuedInvoice } from "../invoice";
import { isCompleteAddress } from "../requiredDetails";
import { getVatNumber } from "../taxNumbers";

/** Lists the country's XML formats for which `invoice` holds every mandatory field. */
export function listAvailableFormats(invoice: IssuedInvoice): XmlFormat[] {
  const { seller, buyer } = invoice;
  const isIssuedExternally = invoice.sequence === null;
  if (isIssuedExternally) return [];

  const hasExport = invoice.taxGroups.some((group) => group.treatment === "export");
  const meetsEn16931 = buyer !== null && (!hasExport || getVatNumber(seller) !== null);
  const isAvailable: Record<XmlFormat, boolean> = {
    ubl: meetsEn16931,
    cii: meetsEn16931 && (buyer.email !== "" || getDomesticBusinessBuyer(invoice) !== null),
    xrechnung:
      meetsEn16931 &&
      isCompleteAddress(buyer.address) &&
      [seller.email, seller.phone, buyer.email].every((contact) => contact !== ""),
    fatturapa: buyer !== null,
    verifactu: invoice.fiscalRecord !== null,
  };
  return getCountryRules(seller.country).formats.filter((format) => isAvailable[format]);
}
