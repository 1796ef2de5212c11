import { isPlainObject, mapKeys, mapValues } from "es-toolkit";

import { formatDecimal, serializeXml, type XmlNode } from "./xml";
import { DomainError } from "../../common/errors";
import { formatVerifactuDate, getRecordFields } from "../countries/spain";
import { SOFTWARE, type SoftwareProducer } from "../fiscalServices";
import type { IssuedInvoice } from "../invoice";
import { getNationalTaxId, getVatNumber, type TaxParty } from "../taxNumbers";
import type { TaxTreatment } from "../taxTreatment";
import type { TaxGroup } from "../totals";

const NAMESPACE_PREFIX =
  "https://www2.agenciatributaria.gob.es/static_files/common/internet/dep/aplicaciones/es/aeat/tike/cont/ws";

const CLASSIFICATIONS: Record<TaxTreatment, XmlNode> = {
  standard: { ClaveRegimen: "01", CalificacionOperacion: "S1" },
  intraEu: { ClaveRegimen: "01", OperacionExenta: "E5" },
  export: { ClaveRegimen: "02", OperacionExenta: "E2" },
  margin: { ClaveRegimen: "03", CalificacionOperacion: "S1" },
  reverseCharge: { ClaveRegimen: "01", CalificacionOperacion: "S2" },
};

interface VerifactuSubmission {
  taxpayer: TaxParty & { name: string };
  producer: SoftwareProducer;
  installationId: string;
  /** True if a technical fault kept the records from being sent when they were generated. */
  isDelayed: boolean;
}

/** Puts every element of `node` in the namespace of `SuministroInformacion.xsd`. */
function addNamespacePrefix(node: unknown): unknown {
  if (Array.isArray(node)) return node.map(addNamespacePrefix);
  if (!isPlainObject(node)) return node;
  return mapKeys(mapValues(node, addNamespacePrefix), (_value, name) => `sf:${String(name)}`);
}

function buildPerson(party: TaxParty & { name: string; isBusiness: boolean }): XmlNode {
  const nationalId = getNationalTaxId(party);
  if (party.country === "ES") return { NombreRazon: party.name, NIF: nationalId };
  const vatNumber = party.isBusiness ? getVatNumber(party) : null;
  return {
    NombreRazon: party.name,
    IDOtro: {
      CodigoPais: party.country,
      // 02 is an EU VAT number; 04 is an official id of the country of residence.
      IDType: vatNumber ? "02" : "04",
      ID: (vatNumber ?? nationalId).slice(0, 20),
    },
  };
}

function buildInvoiceId(
  sellerTaxId: string,
  document: { number: string; issueDate: string },
): XmlNode {
  return {
    IDEmisorFactura: sellerTaxId,
    NumSerieFactura: document.number,
    FechaExpedicionFactura: formatVerifactuDate(document.issueDate),
  };
}

function buildBreakdown(group: TaxGroup, { margin }: IssuedInvoice): XmlNode {
  const classification = CLASSIFICATIONS[group.treatment];
  const isExempt = "OperacionExenta" in classification;
  const tax = group.treatment === "margin" ? margin : { ...group, baseCents: group.netCents };
  return {
    ...classification,
    TipoImpositivo: isExempt ? undefined : formatDecimal(tax.vatRateBps),
    BaseImponibleOimporteNoSujeto: formatDecimal(tax.baseCents),
    CuotaRepercutida: isExempt ? undefined : formatDecimal(tax.vatCents),
  };
}

function buildSoftware({ producer, installationId }: VerifactuSubmission): XmlNode {
  return {
    ...buildPerson({ ...producer, isBusiness: true }),
    NombreSistemaInformatico: SOFTWARE.name,
    IdSistemaInformatico: SOFTWARE.verifactuId,
    Version: SOFTWARE.version,
    NumeroInstalacion: installationId,
    TipoUsoPosibleSoloVerifactu: "N",
    TipoUsoPosibleMultiOT: "S",
    // A user belongs to one company, so an installation serves one taxpayer.
    IndicadorMultiplesOT: "N",
  };
}

function buildRecord(invoice: IssuedInvoice, submission: VerifactuSubmission): XmlNode {
  const { buyer, original, fiscalRecord } = invoice;
  if (!fiscalRecord) throw new DomainError("invoice-format-unavailable");
  const { previous } = fiscalRecord;
  const fields = getRecordFields(invoice);
  const description = invoice.lines.map((line) => line.title).join("; ");
  return {
    IDVersion: "1.0",
    IDFactura: buildInvoiceId(fields.IDEmisorFactura, invoice),
    NombreRazonEmisor: invoice.seller.name,
    TipoFactura: fields.TipoFactura,
    ...(original && {
      TipoRectificativa: "I",
      FacturasRectificadas: {
        IDFacturaRectificada: buildInvoiceId(fields.IDEmisorFactura, original),
      },
    }),
    ...(invoice.supplyDate !== invoice.issueDate && {
      FechaOperacion: formatVerifactuDate(invoice.supplyDate),
    }),
    DescripcionOperacion: description.slice(0, 500),
    ...(buyer?.taxId && { Destinatarios: { IDDestinatario: buildPerson(buyer) } }),
    Desglose: { DetalleDesglose: invoice.taxGroups.map((group) => buildBreakdown(group, invoice)) },
    CuotaTotal: fields.CuotaTotal,
    ImporteTotal: fields.ImporteTotal,
    Encadenamiento: previous
      ? {
          RegistroAnterior: {
            ...buildInvoiceId(previous.sellerTaxId, previous),
            Huella: previous.hash,
          },
        }
      : { PrimerRegistro: "S" },
    SistemaInformatico: buildSoftware(submission),
    FechaHoraHusoGenRegistro: fiscalRecord.recordedAt,
    TipoHuella: "01",
    Huella: fiscalRecord.hash,
  };
}

/** Builds one `RegFactuSistemaFacturacion` message with a registration record per invoice. */
export function buildVerifactuXml(
  invoices: IssuedInvoice[],
  submission: VerifactuSubmission,
): string {
  return serializeXml({
    "lr:RegFactuSistemaFacturacion": {
      "@xmlns:lr": `${NAMESPACE_PREFIX}/SuministroLR.xsd`,
      "@xmlns:sf": `${NAMESPACE_PREFIX}/SuministroInformacion.xsd`,
      "lr:Cabecera": addNamespacePrefix({
        ObligadoEmision: buildPerson({ ...submission.taxpayer, isBusiness: true }),
        RemisionVoluntaria: submission.isDelayed ? { Incidencia: "S" } : undefined,
      }),
      "lr:RegistroFactura": invoices.map((invoice) =>
        addNamespacePrefix({ RegistroAlta: buildRecord(invoice, submission) }),
      ),
    },
  });
}
