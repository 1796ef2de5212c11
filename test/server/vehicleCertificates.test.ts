import { getCollection, getCompanyReference, readRequired } from "@bielora/backend/db/references";
import { EMPTY_ADDRESS } from "@bielora/core/common/validation";
import { CERTIFICATES } from "@bielora/core/vehicles/certificate";
import { renderCertificateHtml } from "@bielora/core/vehicles/certificateDocument";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { expect, test } from "vitest";

import type { SeededCompany } from "../../dev/seed/accounts";
import { insertVehicle, insertVehicles } from "../../dev/seed/records/vehicles";
import { createTestCompany } from "../support/backend";
import { issueCertificate } from "../support/certificates";

const irishYard = await createTestCompany();

async function renderCertificate(yard: SeededCompany, vehicleId: string, revision = 1) {
  const certificate = await readRequired(
    getCollection(yard, CERTIFICATES).doc(`${vehicleId}~${revision}`),
  );
  return renderCertificateHtml(certificate, certificate.content!);
}

test("the certificate has the EU's minimum content", async () => {
  const vehicle = await insertVehicle(irishYard);
  const { number } = await issueCertificate(irishYard, vehicle.id);
  const html = await renderCertificate(irishYard, vehicle.id);
  const expectedTexts = [
    [number, "Date of issue", "Signature for the treatment facility", "Signature of the holder"],
    ["Quarry Road Auto Dismantlers", "14 Quarry Road", "WFP-DEMO-0042"],
    ["County Council", "1 Civic Square"],
    ["IRL", vehicle.plate, vehicle.vin, "M1", "Renault Clio", "it has been destroyed"],
    ["Tow &amp; &lt;Go&gt; Ltd", "5 Dock Road", "Poland"],
  ];
  for (const text of expectedTexts.flat()) expect(html).toContain(text);
});

test("concurrent certificates get consecutive numbers", async () => {
  const yard = await createTestCompany();
  const vehicles = await insertVehicles(yard, [{}, {}]);
  const certificates = await Promise.all(vehicles.map(({ id }) => issueCertificate(yard, id)));
  expect(certificates.map(({ number }) => number.slice(-5)).sort()).toEqual(["00001", "00002"]);
});

test("numbers restart with the year in the company's time zone", async () => {
  let now = new Date("2026-12-31T22:50Z");
  const yard = await createTestCompany({ country: "ES", dependencies: { getNow: () => now } });
  await issueCertificate(yard, (await insertVehicle(yard)).id);
  now = new Date("2026-12-31T23:10Z");
  expect(await issueCertificate(yard, (await insertVehicle(yard)).id)).toEqual({
    number: "COD-2027-00001",
    issueDate: "2027-01-01",
  });
});

test("a repeated request issues no second certificate", async () => {
  const { id } = await insertVehicle(irishYard);
  const { number } = await issueCertificate(irishYard, id);
  await expect(issueCertificate(irishYard, id)).rejects.toMatchObject({
    code: "certificate-exists",
    params: { number },
  });
});

test("a replacement cites the certificate that it replaces", async () => {
  const { id } = await insertVehicle(irishYard);
  const { number } = await issueCertificate(irishYard, id);
  await issueCertificate(irishYard, id, 1);
  expect(await renderCertificate(irishYard, id, 2)).toContain(`Replaces certificate ${number}`);
});

test("a certificate keeps the licence that it was issued under", async () => {
  const yard = await createTestCompany();
  const { id } = await insertVehicle(yard);
  await issueCertificate(yard, id);
  await getCompanyReference(yard).update({ wasteLicence: "NEW-1" });
  expect(await renderCertificate(yard, id)).toContain("WFP-DEMO-0042");
});

test("a company without an address cannot issue", async () => {
  const yard = await createTestCompany({ details: { address: EMPTY_ADDRESS } });
  await expect(issueCertificate(yard, (await insertVehicle(yard)).id)).rejects.toThrow(
    "certificate-data-missing",
  );
});

test("a closed vehicle gets no certificate", async () => {
  const { id } = await insertVehicle(irishYard, { state: "closed" });
  await expect(issueCertificate(irishYard, id)).rejects.toThrow("vehicle-closed");
});

test("a yard cannot issue where a state system does", async () => {
  const yard = await createTestCompany({ country: "PT" });
  await expect(issueCertificate(yard, (await insertVehicle(yard)).id)).rejects.toThrow(
    "certificate-state-issued",
  );
});

test("recording a state certificate dates the vehicle", async () => {
  const yard = await createTestCompany({ country: "IT" });
  const { id } = await insertVehicle(yard);
  const fields = { number: "RVFU-77", issueDate: "2026-03-02" };
  await yard.operator.call("vehicles", "recordStateCertificate", {
    vehicleId: id,
    expectedRevision: 0,
    fields,
  });
  expect((await readRequired(getCollection(yard, VEHICLES).doc(id))).certificateDate).toBe(
    "2026-03-02",
  );
});
