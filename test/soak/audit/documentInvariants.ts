import { hash } from "node:crypto";

import { computeVerifactuHash, getRecordFields } from "@bielora/core/invoices/countries/spain";
import { SERIES_COUNTERS } from "@bielora/core/invoices/numbering";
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
  for (const [kind, { letter, sequenceField }] of Object.entries(SERIES_COUNTERS)) {
    const numbers = invoices
      .filter((invoice) => invoice.series.startsWith(`${company.invoicePrefix}${letter}-`))
      .map((invoice) => invoice.sequence);
    yield* findSeriesErrors(`Series ${kind}`, numbers, (company[sequenceField] ?? 1) - 1);
  }
  const registerNumbers = registerEntries.map((entry) => entry.number);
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
