import { compact } from "es-toolkit";

import { formatDecimal } from "./xml";
import { DomainError } from "../../common/errors";
import type { Address } from "../../common/validation";
import type { Buyer, InvoiceContent, NumberedInvoice, Seller } from "../invoice";
import { INVOICE_TEXTS } from "../invoiceTexts";
import { getNetBreakdown, type NetBreakdown, toPositiveAmounts } from "../netLines";
import type { PaymentMethod } from "../paymentMethod";
import { getSiren, getVatNumber } from "../taxNumbers";
import type { SpecialTreatment } from "../taxTreatment";
import { sumTaxGroups, type TaxCategory } from "../totals";

export const EN16931_SPECIFICATION = "urn:cen.eu:en16931:2017";

/** UN/ECE Recommendation 20 code of "piece". */
export const UNIT_CODE = "H87";

export const EN16931_CODES: Record<SpecialTreatment, { category: string; exemption: string }> = {
  intraEu: { category: "K", exemption: "VATEX-EU-IC" },
  export: { category: "G", exemption: "VATEX-EU-G" },
  margin: { category: "E", exemption: "VATEX-EU-F" },
  reverseCharge: { category: "AE", exemption: "VATEX-EU-AE" },
};

/** UNTDID 4461. The card codes require a card number, so a card payment is "mutually defined". */
const PAYMENT_MEANS_CODES: Record<PaymentMethod, string> = {
  cash: "10",
  card: "ZZZ",
  transfer: "30",
  marketplace: "68",
};
const UNDEFINED_PAYMENT_MEANS_CODE = "1";

const SIREN_SCHEME = "0002";
const FRENCH_ROUTING_SCHEME = "0225";
const EMAIL_SCHEME = "EM";

/** In the shape of an XML element, which CII and UBL share. */
interface Identifier {
  "#text": string;
  "@schemeID"?: string;
}

export interface En16931Party {
  name: string;
  country: string;
  address: Partial<Address>;
  vatNumber?: string;
  legalId?: Identifier;
  endpoint?: Identifier;
  /** The remaining fields are set for the seller only. */
  taxNumber?: string;
  legalInformation?: string;
  contact?: { name: string; phone: string; email: string };
}

export interface En16931Category {
  code: string;
  rate: string;
}

/** The business terms of EN 16931, independent of the syntax. Amounts are formatted and positive. */
export interface En16931Invoice {
  typeCode: "380" | "381";
  notes: { subjectCode?: string; text: string }[];
  buyerReference: string;
  seller: En16931Party;
  buyer: En16931Party;
  /** An intra-EU supply must state where the goods went. */
  deliveryParty?: En16931Party;
  payment: { code: string; text: string; iban?: string };
  lines: {
    id: number;
    sku?: string;
    name: string;
    quantity: number;
    price: string;
    priceQuantity: number;
    amount: string;
    category: En16931Category;
  }[];
  adjustments: { isCharge: boolean; reason: string; amount: string; category: En16931Category }[];
  taxes: {
    base: string;
    amount: string;
    category: En16931Category;
    exemption?: { code: string; text?: string };
  }[];
  totals: Record<
    "lines" | "allowances" | "charges" | "net" | "vat" | "gross" | "prepaid" | "payable",
    string
  >;
}

function describeCategory({ treatment, vatRateBps }: TaxCategory): En16931Category {
  const rate = formatDecimal(vatRateBps);
  if (treatment !== "standard") return { code: EN16931_CODES[treatment].category, rate };
  return { code: vatRateBps > 0 ? "S" : "Z", rate };
}

function getEndpoint(party: Buyer, sellerCountry: string): Identifier | undefined {
  const siren = party.isBusiness && sellerCountry === "FR" ? getSiren(party) : null;
  if (!siren) return party.email ? { "#text": party.email, "@schemeID": EMAIL_SCHEME } : undefined;
  const { eInvoiceAddress } = party;
  const isRoutingAddress =
    eInvoiceAddress.startsWith(siren) && /^[\w-]{9,125}$/.test(eInvoiceAddress);
  return {
    "#text": isRoutingAddress ? eInvoiceAddress : siren,
    "@schemeID": FRENCH_ROUTING_SCHEME,
  };
}

function getLegalId(party: Buyer): Identifier | undefined {
  const siren = getSiren(party);
  if (siren) return { "#text": siren, "@schemeID": SIREN_SCHEME };
  return party.taxId && !getVatNumber(party) ? { "#text": party.taxId } : undefined;
}

function describeParty(party: Buyer, sellerCountry: string): En16931Party {
  const { street, postcode, city } = party.address;
  return {
    name: party.name,
    country: party.country,
    address: {
      street: street || undefined,
      postcode: postcode || undefined,
      city: city || undefined,
    },
    endpoint: getEndpoint(party, sellerCountry),
    ...(party.isBusiness && {
      vatNumber: getVatNumber(party) ?? undefined,
      legalId: getLegalId(party),
    }),
  };
}

function describeSeller(seller: Seller): En16931Party {
  const { name, phone, email } = seller;
  return {
    ...describeParty({ ...seller, isBusiness: true, eInvoiceAddress: "" }, seller.country),
    taxNumber: getVatNumber(seller) ? undefined : seller.taxId,
    legalInformation: seller.registration || undefined,
    contact: phone && email ? { name, phone, email } : undefined,
  };
}

function describePayment(invoice: InvoiceContent): En16931Invoice["payment"] {
  const { paymentMethod, seller } = invoice;
  const text = INVOICE_TEXTS[invoice.language].paymentMethods[paymentMethod];
  if (paymentMethod !== "transfer") return { code: PAYMENT_MEANS_CODES[paymentMethod], text };
  // A transfer needs the payee's account, and a refund goes to the buyer's, which is unknown.
  return invoice.kind === "invoice" && seller.iban
    ? { code: PAYMENT_MEANS_CODES.transfer, text, iban: seller.iban }
    : { code: UNDEFINED_PAYMENT_MEANS_CODE, text };
}

function describeLines({ lines }: NetBreakdown): En16931Invoice["lines"] {
  return lines.map((line, index) => {
    // An amount that is no whole number of cents per unit is priced for the whole quantity.
    const priceQuantity = line.amountCents % line.qty === 0 ? 1 : line.qty;
    return {
      id: index + 1,
      sku: line.sku || undefined,
      name: line.title,
      quantity: line.qty,
      price: formatDecimal((line.amountCents * priceQuantity) / line.qty),
      priceQuantity,
      amount: formatDecimal(line.amountCents),
      category: describeCategory(line),
    };
  });
}

function describeAdjustments(
  { taxGroups }: NetBreakdown,
  { language }: InvoiceContent,
): En16931Invoice["adjustments"] {
  const texts = INVOICE_TEXTS[language];
  return taxGroups.flatMap((group) =>
    [
      { isCharge: false, reason: texts.discount, cents: group.discountCents },
      { isCharge: true, reason: texts.shipping, cents: group.shippingCents },
    ]
      .filter(({ cents }) => cents !== 0)
      .map(({ cents, ...adjustment }) => ({
        ...adjustment,
        amount: formatDecimal(cents),
        category: describeCategory(group),
      })),
  );
}

export function describeEn16931Invoice(storedInvoice: NumberedInvoice): En16931Invoice {
  const invoice = toPositiveAmounts(storedInvoice);
  if (!invoice.buyer) throw new DomainError("invoice-format-unavailable");
  const breakdown = getNetBreakdown(invoice);
  const totals = sumTaxGroups(breakdown.taxGroups);
  const prepaidCents = invoice.isPrepaid ? totals.totalCents : 0;
  const buyer = describeParty(invoice.buyer, invoice.seller.country);
  const licenceText = `${INVOICE_TEXTS[invoice.language].wasteLicence}: ${invoice.seller.wasteLicence}`;
  return {
    typeCode: invoice.kind === "invoice" ? "380" : "381",
    notes: compact([
      invoice.note && { text: invoice.note },
      { subjectCode: "REG", text: licenceText },
      ...invoice.legalNotes,
    ]),
    buyerReference: invoice.buyer.eInvoiceAddress || invoice.buyer.name,
    seller: describeSeller(invoice.seller),
    buyer,
    deliveryParty: invoice.mentions.intraEu ? buyer : undefined,
    payment: describePayment(invoice),
    lines: describeLines(breakdown),
    adjustments: describeAdjustments(breakdown, invoice),
    taxes: breakdown.taxGroups.map((group) => ({
      base: formatDecimal(group.netCents),
      amount: formatDecimal(group.vatCents),
      category: describeCategory(group),
      exemption:
        group.treatment === "standard"
          ? undefined
          : {
              code: EN16931_CODES[group.treatment].exemption,
              text: invoice.mentions[group.treatment],
            },
    })),
    totals: {
      lines: formatDecimal(totals.linesCents),
      allowances: formatDecimal(totals.discountCents),
      charges: formatDecimal(totals.shippingCents),
      net: formatDecimal(totals.netCents),
      vat: formatDecimal(totals.vatCents),
      gross: formatDecimal(totals.totalCents),
      prepaid: formatDecimal(prepaidCents),
      payable: formatDecimal(totals.totalCents - prepaidCents),
    },
  };
}
