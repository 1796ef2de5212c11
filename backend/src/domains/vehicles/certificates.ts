import { getCalendarDate } from "@bielora/core/common/calendar";
import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";
import {
  type Certificate,
  type CertificateFields,
  type CertificateNumber,
  CERTIFICATES,
  formatCertificateNumber,
} from "@bielora/core/vehicles/certificate";
import type { CertificateTarget } from "@bielora/core/vehicles/contract";
import { getNationalRules } from "@bielora/core/vehicles/nationalRules";
import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { assertVehicleIsOpen } from "@bielora/core/vehicles/vehicleState";
import { getEventYear } from "@bielora/core/waste/eventDate";
import { maxBy, pick } from "es-toolkit";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import type { CompanyContext } from "../../auth/context";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";
import { requirePastDate } from "../waste/requirePastDate";

/** Its id is the year. */
interface CertificateCounter extends CompanyRecord {
  lastNumber: number;
}

export const CERTIFICATE_COUNTERS = defineCollection<CertificateCounter>("certificateCounters");

type CertificateDetails = Pick<Certificate, "number" | "issueDate" | "content">;

/** Stores the vehicle's next certificate revision. A repeated request throws `certificate-exists`. */
function addCertificate(
  context: CompanyContext,
  { vehicleId, expectedRevision }: CertificateTarget,
  buildDetails: (transaction: Transaction, vehicle: Vehicle) => Promise<CertificateDetails>,
): Promise<CertificateNumber> {
  const certificates = getCollection(context, CERTIFICATES);
  const vehicleReference = getCollection(context, VEHICLES).doc(vehicleId);
  return context.firestore.runTransaction(async (transaction) => {
    const vehicle = await readRequired(vehicleReference, transaction);
    assertVehicleIsOpen(vehicle);
    const revisions = await transaction.get(certificates.where("vehicleId", "==", vehicleId));
    const previous = maxBy(revisions.docs, (document) => document.data().revision)?.data();
    if (previous && previous.revision !== expectedRevision) {
      throw new DomainError("certificate-exists", { number: previous.number });
    }

    const details = await buildDetails(transaction, vehicle);
    const revision = (previous?.revision ?? 0) + 1;
    const id = `${vehicleId}~${revision}`;
    transaction.create(certificates.doc(id), {
      ...details,
      id,
      companyId: context.companyId,
      vehicleId,
      revision,
      replacesNumber: previous?.number ?? null,
      createdAt: context.getNow(),
      createdBy: context.actorId,
    });
    // Reissuing the yard's own certificate must not restart a depollution deadline.
    const firstIssueDate = details.content ? vehicle.certificateDate : null;
    transaction.update(vehicleReference, {
      certificateDate: firstIssueDate ?? details.issueDate,
      updatedAt: FieldValue.serverTimestamp(),
    });
    return pick(details, ["number", "issueDate"]);
  });
}

async function allocateNumber(
  context: CompanyContext,
  transaction: Transaction,
  year: number,
): Promise<string> {
  const reference = getCollection(context, CERTIFICATE_COUNTERS).doc(String(year));
  const lastNumber = ((await transaction.get(reference)).data()?.lastNumber ?? 0) + 1;
  transaction.set(reference, { id: reference.id, companyId: context.companyId, lastNumber });
  return formatCertificateNumber(year, lastNumber);
}

export async function issueCertificate(
  context: CompanyContext,
  { fields, ...target }: CertificateTarget & { fields: CertificateFields },
): Promise<CertificateNumber> {
  const company = await readRequired(getCompanyReference(context));
  if (getNationalRules(company.country).certificateSystem)
    throw new DomainError("certificate-state-issued");
  if (!company.address.street || !company.address.city)
    throw new DomainError("certificate-data-missing");
  const issueDate = getCalendarDate(context.getNow(), company.timeZone);
  return addCertificate(context, target, async (transaction, vehicle) => ({
    number: await allocateNumber(context, transaction, getEventYear(issueDate)),
    issueDate,
    content: {
      ...fields,
      issuer: pick(company, ["name", "address", "country", "taxId", "wasteLicence"]),
      vehicle: pick(vehicle, ["plate", "vin", "make", "model", "entryDate"]),
    },
  }));
}

export async function recordStateCertificate(
  context: CompanyContext,
  { fields, ...target }: CertificateTarget & { fields: CertificateNumber },
): Promise<CertificateNumber> {
  await requirePastDate(context, fields.issueDate);
  return addCertificate(context, target, async () => ({ ...fields, content: null }));
}
