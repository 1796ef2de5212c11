import {
  type CompanyScope,
  getCollection,
  getCompanyReference,
  readRequired,
} from "@bielora/backend/db/references";
import { stampChanges } from "@bielora/backend/domains/invoices/records";
import { CERTIFICATE_COUNTERS } from "@bielora/backend/domains/vehicles/certificates";
import { type Certificate, CERTIFICATES } from "@bielora/core/vehicles/certificate";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { REGISTER_TOTALS, REGISTER_TOTALS_ID } from "@bielora/core/waste/register";
import { differenceBy } from "es-toolkit";

import { planCertificateCounter, planRegisterCounter } from "./advanceCounters";
import { planInvoiceCopy } from "./copyInvoices";
import { assertSourceIsNewer, type Repair } from "./repair";

async function readCertificates(scope: CompanyScope): Promise<Certificate[]> {
  return (await getCollection(scope, CERTIFICATES).get()).docs.map((document) => document.data());
}

async function planCertificateCopy(source: CompanyScope, target: CompanyScope): Promise<Repair[]> {
  const certificates = await readCertificates(source);
  const targetCertificates = await readCertificates(target);
  assertSourceIsNewer(certificates, targetCertificates);

  const repairs: Repair[] = [];
  for (const counter of (await getCollection(source, CERTIFICATE_COUNTERS).get()).docs) {
    repairs.push(
      ...(await planCertificateCounter(target, Number(counter.id), counter.data().lastNumber)),
    );
  }
  for (const certificate of differenceBy(certificates, targetCertificates, ({ id }) => id)) {
    const { id, number, vehicleId } = certificate;
    const { plate, certificateDate } = await readRequired(
      getCollection(source, VEHICLES).doc(vehicleId),
    );
    const targetVehicle = await getCollection(target, VEHICLES).doc(vehicleId).get();
    repairs.push({
      description: `Copy certificate ${number} of vehicle ${plate}${targetVehicle.exists ? "" : " (lost)"}`,
      addWrites(batch) {
        batch.create(getCollection(target, CERTIFICATES).doc(id), certificate);
        if (targetVehicle.exists)
          batch.update(targetVehicle.ref, stampChanges({ certificateDate }));
      },
    });
  }
  return repairs;
}

/** Copies the legal documents that a company issued between its backup (`target`) and `source`. */
export async function planRecordCopy(
  source: CompanyScope,
  target: CompanyScope,
): Promise<Repair[]> {
  for (const scope of [source, target]) {
    const company = await getCompanyReference(scope).get();
    if (!company.exists)
      throw new Error(`The company is not in the database ${scope.firestore.databaseId}`);
  }
  const totals = (
    await getCollection(source, REGISTER_TOTALS).doc(REGISTER_TOTALS_ID).get()
  ).data();
  return [
    ...(await planInvoiceCopy(source, target)),
    ...(await planCertificateCopy(source, target)),
    // Register entries derive from vehicles and loads, which staff enter again.
    ...(await planRegisterCounter(target, totals?.lastNumber ?? 0)),
  ];
}
