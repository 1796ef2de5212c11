import { hash } from "node:crypto";

import { computeVerifactuHash, getRecordFields } from "@bielora/core/invoices/countries/spain";
import { difference, range } from "es-toolkit";

import type { YardState } from "./yardState";

function* findSeriesErrors(name: string, numbers: number[], lastNumber: number): Generator<string> {
  const missingNumbers = difference(range(1, lastNumber + 1), numbers);
  if (missingNumbers.length > 0 || numbers.length !== lastNumber) {
    yield `${name}: ${numbers.length} records, last number ${lastNumber}, missing [${missingNumbers}]`;
  }
}

export function* findNumberGaps(state: YardState): Generator<string> {
  const { company, invoices, registerEntries, lastRegisterNumber } = state;
  const listNumbers = (kind: string): number[] =>
    invoices.filter((invoice) => invoice.kind === kind).map((invoice) => invoice.sequence);
  const registerNumbers = registerEntries.map((entry) => entry.number);
  yield* findSeriesErrors("Invoices", listNumbers("invoice"), company.nextInvoiceNo - 1);
  yield* findSeriesErrors("Credit notes", listNumbers("creditNote"), company.nextCreditNoteNo - 1);
  yield* findSeriesErrors("Waste register", registerNumbers, lastRegisterNumber);
}

/** Follows the Verifactu chain from its first record and recomputes every hash. */
export function* findChainErrors({ invoices }: YardState): Generator<string> {
  const invoicesByPreviousHash = new Map(
    invoices.map((invoice) => [invoice.fiscalRecord.previous?.hash ?? "", invoice]),
  );
  let previousHash = "";
  for (let linkCount = 0; linkCount < invoices.length; linkCount++) {
    const invoice = invoicesByPreviousHash.get(previousHash);
    if (!invoice) {
      yield `The chain ends after ${linkCount} of ${invoices.length} documents`;
      return;
    }
    const fields = {
      ...getRecordFields(invoice),
      Huella: previousHash,
      FechaHoraHusoGenRegistro: invoice.fiscalRecord.recordedAt,
    };
    if (
      computeVerifactuHash(fields, (text) => hash("sha256", text)) !== invoice.fiscalRecord.hash
    ) {
      yield `${invoice.number}: the stored hash does not match the content`;
    }
    previousHash = invoice.fiscalRecord.hash;
  }
}
