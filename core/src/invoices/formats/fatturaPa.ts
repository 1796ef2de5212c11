import { formatDecimal, formatUnitPrice, serializeXml, toLatin1, type XmlNode } from "./xml";
import { DomainError } from "../../common/errors";
import { getSdiRouting, NATURA_CODES, PAYMENT_CODES } from "../countries/italy";
import type { Buyer, NumberedInvoice, Seller } from "../invoice";
import { INVOICE_TEXTS } from "../invoiceTexts";
import { getNetBreakdown, toPositiveAmounts } from "../netLines";
import { getNationalTaxId, getVatNumber } from "../taxNumbers";
import type { TaxCategory } from "../totals";

/** 200 series of this size fit in the five base-36 digits of a transmission id. */
const SERIES_CAPACITY = 300_000;

/** SdI rejects a file name that it has seen before, so the id encodes year, kind and sequence. */
function getTransmissionId({ series, kind, sequence }: NumberedInvoice): string {
  const seriesIndex = Number(series.slice(-2)) * 2 + (kind === "creditNote" ? 1 : 0);
  const id = seriesIndex * SERIES_CAPACITY + (sequence ?? 0);
  return id.toString(36).toUpperCase().padStart(5, "0");
}

export function getFatturaPaFileName(invoice: NumberedInvoice): string {
  return `IT${getNationalTaxId(invoice.seller)}_${getTransmissionId(invoice)}.xml`;
}

function buildAddress({ address, country }: Seller | Buyer): XmlNode {
  const isItalian = country === "IT";
  return {
    Indirizzo: toLatin1(address.street, 60),
    CAP: isItalian ? address.postcode : "00000",
    Comune: toLatin1(isItalian ? address.city : `${address.postcode} ${address.city}`, 60),
    Nazione: country,
  };
}

function buildBuyerId(buyer: Buyer): XmlNode {
  const nationalId = getNationalTaxId(buyer);
  const hasVatNumber = buyer.isBusiness && getVatNumber(buyer) !== null;
  if (buyer.country === "IT" && !hasVatNumber) return { CodiceFiscale: nationalId };
  // SdI does not check a foreign code, but requires one.
  return {
    IdFiscaleIVA: { IdPaese: buyer.country, IdCodice: nationalId.slice(0, 28) || "0000000" },
  };
}

function buildHeader(invoice: NumberedInvoice): XmlNode {
  const { seller, buyer } = invoice;
  if (!buyer) throw new DomainError("invoice-format-unavailable");
  const { recipientCode, pecAddress } = getSdiRouting(buyer);
  const sellerId = { IdPaese: "IT", IdCodice: getNationalTaxId(seller) };
  return {
    DatiTrasmissione: {
      IdTrasmittente: sellerId,
      ProgressivoInvio: getTransmissionId(invoice),
      FormatoTrasmissione: "FPR12",
      CodiceDestinatario: recipientCode,
      PECDestinatario: pecAddress,
    },
    CedentePrestatore: {
      DatiAnagrafici: {
        IdFiscaleIVA: sellerId,
        Anagrafica: { Denominazione: toLatin1(seller.name, 80) },
        RegimeFiscale: "RF01",
      },
      Sede: buildAddress(seller),
    },
    CessionarioCommittente: {
      DatiAnagrafici: {
        ...buildBuyerId(buyer),
        Anagrafica: { Denominazione: toLatin1(buyer.name, 80) },
      },
      Sede: buildAddress(buyer),
    },
  };
}

function buildTaxFields({ treatment, vatRateBps }: TaxCategory): XmlNode {
  return {
    AliquotaIVA: formatDecimal(vatRateBps),
    Natura: treatment === "standard" ? undefined : NATURA_CODES[treatment],
  };
}

/** SdI compares each summary with the sum of its lines, so discount and shipping are lines too. */
function buildLines(invoice: NumberedInvoice): XmlNode[] {
  const { lines, taxGroups } = getNetBreakdown(invoice);
  const texts = INVOICE_TEXTS.it;
  const adjustments = taxGroups
    .flatMap((group) => [
      { ...group, sku: "", qty: 1, title: texts.discount, amountCents: -group.discountCents },
      { ...group, sku: "", qty: 1, title: texts.shipping, amountCents: group.shippingCents },
    ])
    .filter((adjustment) => adjustment.amountCents !== 0);
  return [...lines, ...adjustments].map((line, index) => ({
    NumeroLinea: index + 1,
    CodiceArticolo: line.sku
      ? { CodiceTipo: "SKU", CodiceValore: toLatin1(line.sku, 35) }
      : undefined,
    Descrizione: toLatin1(line.title, 1000),
    Quantita: formatDecimal(line.qty * 100),
    PrezzoUnitario: formatUnitPrice(line.amountCents, line.qty),
    PrezzoTotale: formatDecimal(line.amountCents),
    ...buildTaxFields(line),
  }));
}

function buildPayment({ paymentMethod, dueDate, totalCents, seller }: NumberedInvoice): XmlNode {
  return {
    CondizioniPagamento: "TP02",
    DettaglioPagamento: {
      ModalitaPagamento: PAYMENT_CODES[paymentMethod],
      DataScadenzaPagamento: dueDate,
      ImportoPagamento: formatDecimal(totalCents),
      IBAN: paymentMethod === "transfer" && seller.iban ? seller.iban : undefined,
    },
  };
}

function buildBody(invoice: NumberedInvoice): XmlNode {
  const { original } = invoice;
  const isSuppliedEarlier = invoice.kind === "invoice" && invoice.supplyDate < invoice.issueDate;
  return {
    DatiGenerali: {
      DatiGeneraliDocumento: {
        TipoDocumento: invoice.kind === "invoice" ? "TD01" : "TD04",
        Divisa: invoice.currency,
        Data: invoice.issueDate,
        Numero: invoice.number,
        ImportoTotaleDocumento: formatDecimal(invoice.totalCents),
        Causale: [invoice.note, invoice.seller.registration]
          .filter((text) => text !== "")
          .map((text) => toLatin1(text, 200)),
      },
      ...(original && {
        DatiFattureCollegate: { IdDocumento: original.number, Data: original.issueDate },
      }),
      ...(isSuppliedEarlier && { DatiTrasporto: { DataInizioTrasporto: invoice.supplyDate } }),
    },
    DatiBeniServizi: {
      DettaglioLinee: buildLines(invoice),
      DatiRiepilogo: invoice.taxGroups.map((group) => ({
        ...buildTaxFields(group),
        ImponibileImporto: formatDecimal(group.netCents),
        Imposta: formatDecimal(group.vatCents),
        ...(group.treatment === "standard"
          ? { EsigibilitaIVA: "I" }
          : { RiferimentoNormativo: invoice.mentions[group.treatment] }),
      })),
    },
    DatiPagamento: invoice.kind === "invoice" ? buildPayment(invoice) : undefined,
  };
}

/** Builds a FatturaPA 1.2 file for a private buyer: TD01 for an invoice, TD04 for a credit note. */
export function buildFatturaPa(invoice: NumberedInvoice): string {
  return serializeXml({
    "p:FatturaElettronica": {
      "@versione": "FPR12",
      "@xmlns:p": "http://ivaservizi.agenziaentrate.gov.it/docs/xsd/fatture/v1.2",
      FatturaElettronicaHeader: buildHeader(invoice),
      FatturaElettronicaBody: buildBody(toPositiveAmounts(invoice)),
    },
  });
}
