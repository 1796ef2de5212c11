import { type CountryRules, getDomesticBusinessBuyer } from "./countryRules";

/** Domestic business invoices up to this total are exempt from e-invoicing. */
const SMALL_INVOICE_LIMIT_CENTS = 25_000;

export const GERMANY: CountryRules = {
  formats: ["xrechnung", "ubl"],
  mentions: {
    intraEu: "Steuerfreie innergemeinschaftliche Lieferung (§ 4 Nr. 1b, § 6a UStG)",
  },
  findMissingDetails(content) {
    const buyer = getDomesticBusinessBuyer(content);
    if (!buyer || content.totalCents <= SMALL_INVOICE_LIMIT_CENTS) return {};
    return {
      sellerEmail: content.seller.email === "",
      sellerPhone: content.seller.phone === "",
      buyerEmail: buyer.email === "",
    };
  },
};
