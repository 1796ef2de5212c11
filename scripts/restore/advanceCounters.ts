import {
  type CompanyScope,
  getCollection,
  getCompanyReference,
} from "@bielora/backend/db/references";
import { stampChanges } from "@bielora/backend/domains/invoices/records";
import { CERTIFICATE_COUNTERS } from "@bielora/backend/domains/vehicles/certificates";
import { getCalendarDate } from "@bielora/core/common/calendar";
import type { Company } from "@bielora/core/company/company";
import { allocateNumber, SERIES_COUNTERS, type SeriesKind } from "@bielora/core/invoices/numbering";
import { formatCertificateNumber } from "@bielora/core/vehicles/certificate";
import {
  createEmptyTotals,
  REGISTER_TOTALS,
  REGISTER_TOTALS_ID,
} from "@bielora/core/waste/register";

import type { Repair } from "./repair";

/** The last numbers that a company used before the restore. */
export interface LastNumbers {
  /** One for each series of invoices, credit notes and simplified documents. */
  invoices: string[];
  certificate?: string;
  registerEntry?: number;
}

/** Accepts only a series in which the next document would be numbered. */
function planInvoiceCounter(scope: CompanyScope, company: Company, lastNumber: string): Repair[] {
  const today = getCalendarDate(new Date(), company.timeZone);
  const [, series, sequence] = /^(.+)-(\d{5,6})$/.exec(lastNumber) ?? [];
  for (const kind of Object.keys(SERIES_COUNTERS) as SeriesKind[]) {
    const next = allocateNumber(company, kind, today);
    if (next.series !== series) continue;
    if (next.sequence > Number(sequence)) return [];
    const changes = {
      ...next.counterChanges,
      [SERIES_COUNTERS[kind].sequenceField]: Number(sequence) + 1,
    };
    return [
      {
        description: `Continue after ${lastNumber}`,
        addWrites: (batch) => batch.update(getCompanyReference(scope), stampChanges(changes)),
      },
    ];
  }
  const { number } = allocateNumber(company, "invoice", today);
  throw new Error(`${lastNumber} is not in a current series. Expected a number like ${number}`);
}

export async function planCertificateCounter(
  scope: CompanyScope,
  year: number,
  lastNumber: number,
): Promise<Repair[]> {
  const reference = getCollection(scope, CERTIFICATE_COUNTERS).doc(String(year));
  const counter = (await reference.get()).data();
  if (counter && counter.lastNumber >= lastNumber) return [];
  return [
    {
      description: `Continue after ${formatCertificateNumber(year, lastNumber)}`,
      addWrites: (batch) =>
        batch.set(reference, { id: reference.id, companyId: scope.companyId, lastNumber }),
    },
  ];
}

export async function planRegisterCounter(
  scope: CompanyScope,
  lastNumber: number,
): Promise<Repair[]> {
  const reference = getCollection(scope, REGISTER_TOTALS).doc(REGISTER_TOTALS_ID);
  const totals = (await reference.get()).data() ?? createEmptyTotals(scope.companyId);
  if (totals.lastNumber >= lastNumber) return [];
  return [
    {
      description: `Skip the lost register entries ${totals.lastNumber + 1} to ${lastNumber}`,
      addWrites: (batch) => batch.set(reference, { ...totals, lastNumber }),
    },
  ];
}

function parseCertificateNumber(number: string): [year: number, sequence: number] {
  const match = /^COD-(\d{4})-(\d{5})$/.exec(number);
  if (!match) throw new Error(`${number} is not a certificate number like COD-2027-00001`);
  return [Number(match[1]), Number(match[2])];
}

/** Moves counters past `lastNumbers`. It never lowers a counter. */
export async function planCounterAdvance(
  scope: CompanyScope,
  lastNumbers: LastNumbers,
): Promise<Repair[]> {
  const company = (await getCompanyReference(scope).get()).data();
  if (!company) throw new Error(`The company ${scope.companyId} does not exist`);
  const { invoices, certificate, registerEntry = 0 } = lastNumbers;
  return [
    // In ascending order, so that the highest number of a series is written last.
    ...invoices.toSorted().flatMap((number) => planInvoiceCounter(scope, company, number)),
    ...(certificate
      ? await planCertificateCounter(scope, ...parseCertificateNumber(certificate))
      : []),
    ...(await planRegisterCounter(scope, registerEntry)),
  ];
}
