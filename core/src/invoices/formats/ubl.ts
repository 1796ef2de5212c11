import {
  describeEn16931Invoice,
  EN16931_SPECIFICATION,
  type En16931Category,
  type En16931Invoice,
  type En16931Party,
  UNIT_CODE,
} from "./en16931";
import { serializeXml, type XmlNode } from "./xml";
import type { NumberedInvoice } from "../invoice";

const NAMESPACE_PREFIX = "urn:oasis:names:specification:ubl:schema:xsd";

const ELEMENT_NAMES = {
  invoice: { root: "Invoice", quantity: "cbc:InvoicedQuantity" },
  creditNote: { root: "CreditNote", quantity: "cbc:CreditedQuantity" },
};

function buildAmount({ currency }: NumberedInvoice, amount: string): XmlNode {
  return { "@currencyID": currency, "#text": amount };
}

function buildCategory(
  { code, rate }: En16931Category,
  exemption?: En16931Invoice["taxes"][number]["exemption"],
): XmlNode {
  return {
    "cbc:ID": code,
    "cbc:Percent": rate,
    "cbc:TaxExemptionReasonCode": exemption?.code,
    "cbc:TaxExemptionReason": exemption?.text,
    "cac:TaxScheme": { "cbc:ID": "VAT" },
  };
}

function buildAddress({ address, country }: En16931Party): XmlNode {
  return {
    "cbc:StreetName": address.street,
    "cbc:CityName": address.city,
    "cbc:PostalZone": address.postcode,
    "cac:Country": { "cbc:IdentificationCode": country },
  };
}

function buildParty(party: En16931Party): XmlNode {
  const { contact, vatNumber } = party;
  const taxRegistration = vatNumber ?? party.taxNumber;
  return {
    "cac:Party": {
      "cbc:EndpointID": party.endpoint,
      "cac:PostalAddress": buildAddress(party),
      "cac:PartyTaxScheme": taxRegistration && {
        "cbc:CompanyID": taxRegistration,
        "cac:TaxScheme": { "cbc:ID": vatNumber ? "VAT" : "FC" },
      },
      "cac:PartyLegalEntity": {
        "cbc:RegistrationName": party.name,
        "cbc:CompanyID": party.legalId,
        "cbc:CompanyLegalForm": party.legalInformation,
      },
      "cac:Contact": contact && {
        "cbc:Name": contact.name,
        "cbc:Telephone": contact.phone,
        "cbc:ElectronicMail": contact.email,
      },
    },
  };
}

function buildTotals(
  invoice: NumberedInvoice,
  { adjustments, taxes, totals }: En16931Invoice,
): XmlNode {
  return {
    "cac:AllowanceCharge": adjustments.map((adjustment) => ({
      "cbc:ChargeIndicator": adjustment.isCharge,
      "cbc:AllowanceChargeReason": adjustment.reason,
      "cbc:Amount": buildAmount(invoice, adjustment.amount),
      "cac:TaxCategory": buildCategory(adjustment.category),
    })),
    "cac:TaxTotal": {
      "cbc:TaxAmount": buildAmount(invoice, totals.vat),
      "cac:TaxSubtotal": taxes.map((tax) => ({
        "cbc:TaxableAmount": buildAmount(invoice, tax.base),
        "cbc:TaxAmount": buildAmount(invoice, tax.amount),
        "cac:TaxCategory": buildCategory(tax.category, tax.exemption),
      })),
    },
    "cac:LegalMonetaryTotal": {
      "cbc:LineExtensionAmount": buildAmount(invoice, totals.lines),
      "cbc:TaxExclusiveAmount": buildAmount(invoice, totals.net),
      "cbc:TaxInclusiveAmount": buildAmount(invoice, totals.gross),
      "cbc:AllowanceTotalAmount": buildAmount(invoice, totals.allowances),
      "cbc:ChargeTotalAmount": buildAmount(invoice, totals.charges),
      "cbc:PrepaidAmount": buildAmount(invoice, totals.prepaid),
      "cbc:PayableAmount": buildAmount(invoice, totals.payable),
    },
  };
}

function buildLine(invoice: NumberedInvoice, line: En16931Invoice["lines"][number]): XmlNode {
  return {
    "cbc:ID": line.id,
    [ELEMENT_NAMES[invoice.kind].quantity]: { "@unitCode": UNIT_CODE, "#text": line.quantity },
    "cbc:LineExtensionAmount": buildAmount(invoice, line.amount),
    "cac:Item": {
      "cbc:Name": line.name,
      "cac:SellersItemIdentification": line.sku && { "cbc:ID": line.sku },
      "cac:ClassifiedTaxCategory": buildCategory(line.category),
    },
    "cac:Price": {
      "cbc:PriceAmount": buildAmount(invoice, line.price),
      "cbc:BaseQuantity": { "@unitCode": UNIT_CODE, "#text": line.priceQuantity },
    },
  };
}

/** Builds a UBL 2.1 Invoice or CreditNote that conforms to EN 16931. */
export function buildUbl(invoice: NumberedInvoice): string {
  const terms = describeEn16931Invoice(invoice);
  const { deliveryParty, payment } = terms;
  const { root } = ELEMENT_NAMES[invoice.kind];
  const isInvoice = invoice.kind === "invoice";
  return serializeXml({
    [root]: {
      "@xmlns": `${NAMESPACE_PREFIX}:${root}-2`,
      "@xmlns:cac": `${NAMESPACE_PREFIX}:CommonAggregateComponents-2`,
      "@xmlns:cbc": `${NAMESPACE_PREFIX}:CommonBasicComponents-2`,
      "cbc:CustomizationID": EN16931_SPECIFICATION,
      "cbc:ID": invoice.number,
      "cbc:IssueDate": invoice.issueDate,
      "cbc:DueDate": isInvoice ? invoice.dueDate : undefined,
      [`cbc:${root}TypeCode`]: terms.typeCode,
      // UBL marks a subject code with a pair of number signs, so the text itself may hold none.
      "cbc:Note": terms.notes.map(
        ({ subjectCode, text }) =>
          (subjectCode ? `#${subjectCode}#` : "") + text.replaceAll("#", "№"),
      ),
      "cbc:DocumentCurrencyCode": invoice.currency,
      "cbc:BuyerReference": terms.buyerReference,
      ...(invoice.original && {
        "cac:BillingReference": {
          "cac:InvoiceDocumentReference": {
            "cbc:ID": invoice.original.number,
            "cbc:IssueDate": invoice.original.issueDate,
          },
        },
      }),
      "cac:AccountingSupplierParty": buildParty(terms.seller),
      "cac:AccountingCustomerParty": buildParty(terms.buyer),
      "cac:Delivery": {
        "cbc:ActualDeliveryDate": invoice.supplyDate,
        "cac:DeliveryLocation": deliveryParty && { "cac:Address": buildAddress(deliveryParty) },
      },
      "cac:PaymentMeans": {
        "cbc:PaymentMeansCode": { "@name": payment.text, "#text": payment.code },
        "cbc:PaymentDueDate": isInvoice ? undefined : invoice.dueDate,
        "cbc:PaymentID": invoice.number,
        "cac:PayeeFinancialAccount": payment.iban && { "cbc:ID": payment.iban },
      },
      ...buildTotals(invoice, terms),
      [`cac:${root}Line`]: terms.lines.map((line) => buildLine(invoice, line)),
    },
  });
}
