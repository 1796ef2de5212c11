import { hasValidCertificate } from "../invoicingSettings";
import type { CountryRules } from "./countryRules";
import { formatFixedPoint } from "../../common/decimal";
import type { VerifactuService } from "../fiscalServices";
import type { InvoiceContent, NumberedInvoice } from "../invoice";
import { isCompleteAddress } from "../requiredDetails";
import { getNationalTaxId, hasWellFormedTaxId } from "../taxNumbers";

/** The tax agency rejects a simplified invoice (type F2) above this total. */
const SIMPLIFIED_INVOICE_LIMIT_CENTS = 300_000;

const QR_HOSTS: Record<VerifactuService["environment"], string> = {
  production: "www2.agenciatributaria.gob.es",
  test: "prewww2.aeat.es",
};

/** Converts `YYYY-MM-DD` to `DD-MM-YYYY`. */
export function formatVerifactuDate(calendarDate: string): string {
  return calendarDate.split("-").reverse().join("-");
}

function getInvoiceType({ kind, buyer }: InvoiceContent): "F1" | "F2" | "R1" | "R5" {
  if (kind === "invoice") return buyer?.taxId ? "F1" : "F2";
  return buyer?.taxId ? "R1" : "R5";
}

interface RecordFields {
  IDEmisorFactura: string;
  NumSerieFactura: string;
  FechaExpedicionFactura: string;
  TipoFactura: string;
  CuotaTotal: string;
  ImporteTotal: string;
}

/** Returns the fields that the hash, the QR code and the XML record share, in hash order. */
export function getRecordFields(invoice: NumberedInvoice): RecordFields {
  return {
    IDEmisorFactura: getNationalTaxId(invoice.seller),
    NumSerieFactura: invoice.number,
    FechaExpedicionFactura: formatVerifactuDate(invoice.issueDate),
    TipoFactura: getInvoiceType(invoice),
    CuotaTotal: formatFixedPoint(invoice.vatCents + invoice.margin.vatCents, 2),
    ImporteTotal: formatFixedPoint(invoice.totalCents, 2),
  };
}

/** Hashes `fields` in their insertion order. */
export function computeVerifactuHash(
  fields: Record<string, string>,
  computeSha256: (text: string) => string,
): string {
  const pairs = Object.entries(fields).map(([name, value]) => `${name}=${value.trim()}`);
  return computeSha256(pairs.join("&")).toUpperCase();
}

export function formatVerifactuQrUrl(
  parameters: Record<"nif" | "numserie" | "fecha" | "importe", string>,
  environment: VerifactuService["environment"],
  isSent: boolean,
): string {
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");
  const service = isSent ? "ValidarQR" : "ValidarQRNoVerifactu";
  return `https://${QR_HOSTS[environment]}/wlpl/TIKE-CONT/${service}?${query}`;
}

export const SPAIN: CountryRules = {
  formats: ["ubl", "verifactu"],
  simplifiedInvoiceTitle: "Factura simplificada",
  requiresBuyer: (content) => content.totalCents > SIMPLIFIED_INVOICE_LIMIT_CENTS,
  findMissingDetails({ buyer, totalCents }) {
    if (!buyer) return {};
    const isFullInvoice =
      buyer.isBusiness || buyer.taxId !== "" || totalCents > SIMPLIFIED_INVOICE_LIMIT_CENTS;
    const isIdentified = buyer.country === "ES" ? hasWellFormedTaxId(buyer) : buyer.taxId !== "";
    return {
      buyerTaxId: isFullInvoice && !isIdentified,
      buyerAddress: isFullInvoice && !isCompleteAddress(buyer.address),
    };
  },
  chain: {
    // Invoices and credit notes of every year share one chain.
    getChainId: () => "verifactu",
    createRecord({ invoice, previous, recordedAt, settings, fiscalServices, computeSha256 }) {
      const { verifactu } = fiscalServices;
      const isSent = verifactu !== undefined && hasValidCertificate(settings, invoice.issueDate);
      const fields = getRecordFields(invoice);
      const hash = computeVerifactuHash(
        { ...fields, Huella: previous?.hash ?? "", FechaHoraHusoGenRegistro: recordedAt },
        computeSha256,
      );
      const qrParameters = {
        nif: fields.IDEmisorFactura,
        numserie: fields.NumSerieFactura,
        fecha: fields.FechaExpedicionFactura,
        importe: fields.ImporteTotal,
      };
      return {
        isFiscal: true,
        submissionStatus: isSent ? "pending" : null,
        fiscalRecord: {
          hash,
          recordedAt,
          previous,
          qrText: formatVerifactuQrUrl(
            qrParameters,
            verifactu?.environment ?? "production",
            isSent,
          ),
          qrHeading: "QR tributario:",
          qrCaption: isSent ? "VERI*FACTU" : "",
          signature: null,
        },
      };
    },
  },
};
