import { sortBy, sumBy, uniqBy } from "es-toolkit";

import { formatDecimal, formatUnitPrice, serializeXml, toLatin1, type XmlNode } from "./xml";
import { DomainError } from "../../common/errors";
import { type Address, EMPTY_ADDRESS } from "../../common/validation";
import type { Company } from "../../company/company";
import {
  getBuyerTaxId,
  getSystemEntryDate,
  getTaxCode,
  getTaxRegion,
  SAFT_DOCUMENT_TYPES,
  SAFT_EXEMPTION_CODES,
} from "../countries/portugal";
import { type PortugueseCertification, SOFTWARE } from "../fiscalServices";
import type { Invoice, InvoiceContent, InvoiceKind, InvoiceLine, IssuedInvoice } from "../invoice";
import { INVOICE_TEXTS } from "../invoiceTexts";
import { allocateLineRevenue, getNetBreakdown, toPositiveAmounts } from "../netLines";
import { getNationalTaxId } from "../taxNumbers";
import type { TaxCategory } from "../totals";
import type { VatPeriod } from "../vatSummary";

const UNKNOWN = "Desconhecido";

type SaftInvoice = IssuedInvoice & Pick<Invoice, "createdBy">;

interface SaftExport {
  company: Pick<Company, "name" | "taxId" | "country" | "address">;
  certification: PortugueseCertification;
  period: VatPeriod;
  createdDate: string;
  invoices: SaftInvoice[];
  computeSha256(text: string): string;
}

interface SaftLine extends TaxCategory, Pick<InvoiceLine, "sku" | "title" | "qty" | "netCents"> {
  productType: "P" | "O";
  discountCents: number;
}

/** Folds the discount into the lines and adds shipping as lines. All amounts are positive. */
function listSaftLines(storedInvoice: InvoiceContent): SaftLine[] {
  const invoice = toPositiveAmounts(storedInvoice);
  const breakdown = getNetBreakdown(invoice);
  const productLines = allocateLineRevenue(invoice).map((line, index): SaftLine => {
    const undiscountedCents = breakdown.lines[index]?.amountCents ?? 0;
    const discountCents = invoice.discountCents > 0 ? undiscountedCents - line.netCents : 0;
    return { ...line, productType: "P", discountCents };
  });
  const shippingLines = breakdown.taxGroups
    .filter((group) => group.shippingCents > 0)
    .map((group): SaftLine => ({
      ...group,
      productType: "O",
      sku: "PORTES",
      title: INVOICE_TEXTS.pt.shipping,
      qty: 1,
      netCents: group.shippingCents,
      discountCents: 0,
    }));
  return [...productLines, ...shippingLines];
}

function buildAddress(address: Address, country: string): XmlNode {
  return {
    AddressDetail: toLatin1(address.street, 210, UNKNOWN),
    City: toLatin1(address.city, 50, UNKNOWN),
    PostalCode: toLatin1(address.postcode, 20, UNKNOWN),
    Country: country,
  };
}

/** The id derives from the frozen details, so one id never stands for two tax numbers or names. */
function buildCustomer(invoice: InvoiceContent, { computeSha256 }: SaftExport): XmlNode {
  const { buyer } = invoice;
  const details = {
    AccountID: UNKNOWN,
    CustomerTaxID: getBuyerTaxId(invoice),
    CompanyName: toLatin1(buyer?.name ?? INVOICE_TEXTS.pt.walkInBuyer, 100),
    BillingAddress: buildAddress(buyer?.address ?? EMPTY_ADDRESS, buyer?.country ?? UNKNOWN),
    SelfBillingIndicator: 0,
  };
  return { CustomerID: computeSha256(JSON.stringify(details)).slice(0, 20), ...details };
}

/** An invoiced product's description may never change, so a retitled part gets another code. */
function buildProduct(line: SaftLine, { computeSha256 }: SaftExport): XmlNode {
  const code = `${toLatin1(line.sku, 50, "DIVERSOS")}-${computeSha256(line.title).slice(0, 8)}`;
  return {
    ProductType: line.productType,
    ProductCode: code,
    ProductDescription: toLatin1(line.title, 200).padEnd(2, "."),
    ProductNumberCode: code,
  };
}

function buildTaxIdentity({ vatRateBps }: TaxCategory, { seller }: InvoiceContent): XmlNode {
  return {
    TaxType: "IVA",
    TaxCountryRegion: getTaxRegion(vatRateBps, seller),
    TaxCode: getTaxCode(vatRateBps),
  };
}

function buildLines(invoice: InvoiceContent, saftExport: SaftExport): XmlNode[] {
  const { original } = invoice;
  return listSaftLines(invoice).map((line, index) => {
    const { ProductCode, ProductDescription } = buildProduct(line, saftExport);
    return {
      LineNumber: index + 1,
      ProductCode,
      ProductDescription,
      Quantity: line.qty,
      UnitOfMeasure: "UN",
      UnitPrice: formatUnitPrice(line.netCents, line.qty),
      TaxPointDate: invoice.supplyDate,
      ...(original && {
        References: {
          Reference: original.number,
          Reason: invoice.note ? toLatin1(invoice.note, 50) : undefined,
        },
      }),
      Description: ProductDescription,
      [invoice.kind === "invoice" ? "CreditAmount" : "DebitAmount"]: formatDecimal(line.netCents),
      Tax: { ...buildTaxIdentity(line, invoice), TaxPercentage: formatDecimal(line.vatRateBps) },
      ...(line.treatment !== "standard" && {
        TaxExemptionReason: invoice.mentions[line.treatment],
        TaxExemptionCode: SAFT_EXEMPTION_CODES[line.treatment],
      }),
      SettlementAmount: line.discountCents > 0 ? formatDecimal(line.discountCents) : undefined,
    };
  });
}

function buildInvoice(invoice: SaftInvoice, saftExport: SaftExport): XmlNode {
  const { fiscalRecord } = invoice;
  if (!fiscalRecord?.signature) throw new DomainError("invoice-format-unavailable");
  const entryDate = getSystemEntryDate(fiscalRecord.recordedAt);
  const userId = invoice.createdBy.slice(0, 30);
  return {
    InvoiceNo: invoice.legalNumber,
    ATCUD: fiscalRecord.signature.atcud,
    DocumentStatus: {
      InvoiceStatus: "N",
      InvoiceStatusDate: entryDate,
      SourceID: userId,
      SourceBilling: "P",
    },
    Hash: fiscalRecord.hash,
    HashControl: fiscalRecord.signature.keyVersion,
    InvoiceDate: invoice.issueDate,
    InvoiceType: SAFT_DOCUMENT_TYPES[invoice.kind],
    SpecialRegimes: {
      SelfBillingIndicator: 0,
      CashVATSchemeIndicator: 0,
      ThirdPartiesBillingIndicator: 0,
    },
    SourceID: userId,
    SystemEntryDate: entryDate,
    CustomerID: buildCustomer(invoice, saftExport).CustomerID,
    Line: buildLines(invoice, saftExport),
    DocumentTotals: {
      TaxPayable: formatDecimal(Math.abs(invoice.vatCents)),
      NetTotal: formatDecimal(Math.abs(invoice.netCents)),
      GrossTotal: formatDecimal(Math.abs(invoice.totalCents)),
    },
  };
}

function buildHeader({ company, certification, period, createdDate }: SaftExport): XmlNode {
  const { producer } = certification;
  return {
    AuditFileVersion: "1.04_01",
    CompanyID: getNationalTaxId(company),
    TaxRegistrationNumber: getNationalTaxId(company),
    TaxAccountingBasis: "F",
    CompanyName: toLatin1(company.name, 100),
    CompanyAddress: buildAddress(company.address, company.country),
    FiscalYear: period.from.slice(0, 4),
    StartDate: period.from,
    EndDate: period.to,
    CurrencyCode: "EUR",
    DateCreated: createdDate,
    TaxEntity: "Global",
    ProductCompanyTaxID: getNationalTaxId(producer),
    SoftwareCertificateNumber: certification.certificateNumber,
    ProductID: `${SOFTWARE.name}/${toLatin1(producer.name.replaceAll("/", " "), 200)}`,
    ProductVersion: SOFTWARE.version,
  };
}

function buildMasterFiles(saftExport: SaftExport): XmlNode {
  const { invoices } = saftExport;
  const customers = invoices.map((invoice) => buildCustomer(invoice, saftExport));
  const products = invoices.flatMap(listSaftLines).map((line) => buildProduct(line, saftExport));
  const taxes = invoices.flatMap((invoice) =>
    invoice.taxGroups.map((group) => ({
      ...buildTaxIdentity(group, invoice),
      Description: `IVA ${formatDecimal(group.vatRateBps)}%`,
      TaxPercentage: formatDecimal(group.vatRateBps),
    })),
  );
  return {
    Customer: uniqBy(customers, (customer) => customer.CustomerID),
    Product: uniqBy(products, (product) => product.ProductCode),
    ...(taxes.length > 0 && {
      TaxTable: { TaxTableEntry: uniqBy(taxes, (tax) => JSON.stringify(tax)) },
    }),
  };
}

/** Builds a SAF-T (PT) 1.04_01 billing file. The text is Latin-1, a subset of Windows-1252. */
export function buildSaft(saftExport: SaftExport): string {
  const invoices = sortBy(saftExport.invoices, ["series", "sequence"]);
  const formatNetSum = (kind: InvoiceKind): string =>
    formatDecimal(
      sumBy(invoices, (invoice) => (invoice.kind === kind ? Math.abs(invoice.netCents) : 0)),
    );
  const auditFile = {
    "@xmlns": "urn:OECD:StandardAuditFile-Tax:PT_1.04_01",
    Header: buildHeader(saftExport),
    MasterFiles: buildMasterFiles(saftExport),
    SourceDocuments: {
      SalesInvoices: {
        NumberOfEntries: invoices.length,
        TotalDebit: formatNetSum("creditNote"),
        TotalCredit: formatNetSum("invoice"),
        Invoice: invoices.map((invoice) => buildInvoice(invoice, saftExport)),
      },
    },
  };
  return serializeXml({ AuditFile: auditFile }, "Windows-1252");
}
