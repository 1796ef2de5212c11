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

const NAMESPACE_PREFIX = "urn:un:unece:uncefact:data:standard";

interface CiiProfile {
  specification: string;
  businessProcess: string;
  notes: En16931Invoice["notes"];
}

function buildDate(calendarDate: string, namespace = "udt"): XmlNode {
  const text = calendarDate.replaceAll("-", "");
  return { [`${namespace}:DateTimeString`]: { "@format": "102", "#text": text } };
}

function buildCategory({ code, rate }: En16931Category): XmlNode {
  return { "ram:TypeCode": "VAT", "ram:CategoryCode": code, "ram:RateApplicablePercent": rate };
}

function buildAddress({ address, country }: En16931Party): XmlNode {
  return {
    "ram:PostcodeCode": address.postcode,
    "ram:LineOne": address.street,
    "ram:CityName": address.city,
    "ram:CountryID": country,
  };
}

function buildParty(party: En16931Party): XmlNode {
  const { contact, legalId, endpoint, vatNumber } = party;
  const taxRegistration = vatNumber ?? party.taxNumber;
  return {
    "ram:Name": party.name,
    "ram:Description": party.legalInformation,
    "ram:SpecifiedLegalOrganization": legalId && { "ram:ID": legalId },
    "ram:DefinedTradeContact": contact && {
      "ram:PersonName": contact.name,
      "ram:TelephoneUniversalCommunication": { "ram:CompleteNumber": contact.phone },
      "ram:EmailURIUniversalCommunication": { "ram:URIID": contact.email },
    },
    "ram:PostalTradeAddress": buildAddress(party),
    "ram:URIUniversalCommunication": endpoint && { "ram:URIID": endpoint },
    "ram:SpecifiedTaxRegistration": taxRegistration && {
      "ram:ID": { "@schemeID": vatNumber ? "VA" : "FC", "#text": taxRegistration },
    },
  };
}

function buildLine(line: En16931Invoice["lines"][number]): XmlNode {
  return {
    "ram:AssociatedDocumentLineDocument": { "ram:LineID": line.id },
    "ram:SpecifiedTradeProduct": { "ram:SellerAssignedID": line.sku, "ram:Name": line.name },
    "ram:SpecifiedLineTradeAgreement": {
      "ram:NetPriceProductTradePrice": {
        "ram:ChargeAmount": line.price,
        "ram:BasisQuantity": { "@unitCode": UNIT_CODE, "#text": line.priceQuantity },
      },
    },
    "ram:SpecifiedLineTradeDelivery": {
      "ram:BilledQuantity": { "@unitCode": UNIT_CODE, "#text": line.quantity },
    },
    "ram:SpecifiedLineTradeSettlement": {
      "ram:ApplicableTradeTax": buildCategory(line.category),
      "ram:SpecifiedTradeSettlementLineMonetarySummation": { "ram:LineTotalAmount": line.amount },
    },
  };
}

function buildSettlement(invoice: NumberedInvoice, terms: En16931Invoice): XmlNode {
  const { payment, totals } = terms;
  return {
    "ram:PaymentReference": invoice.number,
    "ram:InvoiceCurrencyCode": invoice.currency,
    "ram:SpecifiedTradeSettlementPaymentMeans": {
      "ram:TypeCode": payment.code,
      "ram:Information": payment.text,
      "ram:PayeePartyCreditorFinancialAccount": payment.iban && { "ram:IBANID": payment.iban },
    },
    "ram:ApplicableTradeTax": terms.taxes.map(({ amount, base, category, exemption }) => ({
      "ram:CalculatedAmount": amount,
      "ram:TypeCode": "VAT",
      "ram:ExemptionReason": exemption?.text,
      "ram:BasisAmount": base,
      "ram:CategoryCode": category.code,
      "ram:ExemptionReasonCode": exemption?.code,
      "ram:RateApplicablePercent": category.rate,
    })),
    "ram:SpecifiedTradeAllowanceCharge": terms.adjustments.map((adjustment) => ({
      "ram:ChargeIndicator": { "udt:Indicator": adjustment.isCharge },
      "ram:ActualAmount": adjustment.amount,
      "ram:Reason": adjustment.reason,
      "ram:CategoryTradeTax": buildCategory(adjustment.category),
    })),
    "ram:SpecifiedTradePaymentTerms": { "ram:DueDateDateTime": buildDate(invoice.dueDate) },
    "ram:SpecifiedTradeSettlementHeaderMonetarySummation": {
      "ram:LineTotalAmount": totals.lines,
      "ram:ChargeTotalAmount": totals.charges,
      "ram:AllowanceTotalAmount": totals.allowances,
      "ram:TaxBasisTotalAmount": totals.net,
      "ram:TaxTotalAmount": { "@currencyID": invoice.currency, "#text": totals.vat },
      "ram:GrandTotalAmount": totals.gross,
      "ram:TotalPrepaidAmount": totals.prepaid,
      "ram:DuePayableAmount": totals.payable,
    },
    ...(invoice.original && {
      "ram:InvoiceReferencedDocument": {
        "ram:IssuerAssignedID": invoice.original.number,
        "ram:FormattedIssueDateTime": buildDate(invoice.original.issueDate, "qdt"),
      },
    }),
  };
}

/** Builds a UN/CEFACT Cross Industry Invoice (D16B). */
function buildCii(invoice: NumberedInvoice, profile: CiiProfile): string {
  const terms = describeEn16931Invoice(invoice);
  const { deliveryParty } = terms;
  return serializeXml({
    "rsm:CrossIndustryInvoice": {
      "@xmlns:rsm": `${NAMESPACE_PREFIX}:CrossIndustryInvoice:100`,
      "@xmlns:ram": `${NAMESPACE_PREFIX}:ReusableAggregateBusinessInformationEntity:100`,
      "@xmlns:qdt": `${NAMESPACE_PREFIX}:QualifiedDataType:100`,
      "@xmlns:udt": `${NAMESPACE_PREFIX}:UnqualifiedDataType:100`,
      "rsm:ExchangedDocumentContext": {
        "ram:BusinessProcessSpecifiedDocumentContextParameter": {
          "ram:ID": profile.businessProcess,
        },
        "ram:GuidelineSpecifiedDocumentContextParameter": { "ram:ID": profile.specification },
      },
      "rsm:ExchangedDocument": {
        "ram:ID": invoice.number,
        "ram:TypeCode": terms.typeCode,
        "ram:IssueDateTime": buildDate(invoice.issueDate),
        "ram:IncludedNote": [...terms.notes, ...profile.notes].map((note) => ({
          "ram:Content": note.text,
          "ram:SubjectCode": note.subjectCode,
        })),
      },
      "rsm:SupplyChainTradeTransaction": {
        "ram:IncludedSupplyChainTradeLineItem": terms.lines.map(buildLine),
        "ram:ApplicableHeaderTradeAgreement": {
          "ram:BuyerReference": terms.buyerReference,
          "ram:SellerTradeParty": buildParty(terms.seller),
          "ram:BuyerTradeParty": buildParty(terms.buyer),
        },
        "ram:ApplicableHeaderTradeDelivery": {
          "ram:ShipToTradeParty": deliveryParty && {
            "ram:Name": deliveryParty.name,
            "ram:PostalTradeAddress": buildAddress(deliveryParty),
          },
          "ram:ActualDeliverySupplyChainEvent": {
            "ram:OccurrenceDateTime": buildDate(invoice.supplyDate),
          },
        },
        "ram:ApplicableHeaderTradeSettlement": buildSettlement(invoice, terms),
      },
    },
  });
}

export function buildXRechnung(invoice: NumberedInvoice): string {
  return buildCii(invoice, {
    specification: `${EN16931_SPECIFICATION}#compliant#urn:xeinkauf.de:kosit:xrechnung_3.0`,
    businessProcess: "urn:fdc:peppol.eu:2017:poacc:billing:01:1.0",
    notes: [],
  });
}

/** Tells a French platform whether to deliver the invoice or only to report it. */
function getFrenchProcessingCode({ buyer }: NumberedInvoice): string {
  if (!buyer?.isBusiness) return "B2C";
  return buyer.country === "FR" ? "B2B" : "B2BINT";
}

export function buildFrenchCii(invoice: NumberedInvoice): string {
  return buildCii(invoice, {
    specification: EN16931_SPECIFICATION,
    // B1 is an invoice for goods; B2 is one that is already paid.
    businessProcess: invoice.isPrepaid ? "B2" : "B1",
    notes: [{ subjectCode: "BAR", text: getFrenchProcessingCode(invoice) }],
  });
}
