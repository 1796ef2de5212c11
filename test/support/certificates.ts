import type { CertificateFields } from "@bielora/core/vehicles/certificate";

import type { SeededCompany } from "../../dev/seed/accounts";

const FIELDS: CertificateFields = {
  holder: {
    name: "Tow & <Go> Ltd",
    idNumber: "",
    nationality: "PL",
    address: { street: "5 Dock Road", postcode: "H91", city: "Galway" },
  },
  registrationCountry: "IE",
  vehicleClass: "M1",
  papers: "destroyed",
  authorityName: "County Council",
  authorityAddress: "1 Civic Square",
};

export function issueCertificate(yard: SeededCompany, vehicleId: string, expectedRevision = 0) {
  return yard.operator.call("vehicles", "issueCertificate", {
    vehicleId,
    expectedRevision,
    fields: FIELDS,
  });
}
