import { randomUUID } from "node:crypto";

import type { Dependencies } from "@bielora/backend/dependencies";
import type { CompanySettings, CompanySetup } from "@bielora/core/company/company";
import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";

import { BASE_PORT, FIRESTORE_PROJECT_ID } from "./stack";
import { createLocalDependencies } from "../../dev/dependencies";
import { getEmulatorFirestore } from "../../dev/emulatorFirestore";
import { seedCompany, type SeededCompany } from "../../dev/seed/accounts";
import { SAMPLE_COMPANIES } from "../../dev/seed/sampleCompanies";

const getTestFirestore = once(() =>
  getEmulatorFirestore(initializeApp({ projectId: FIRESTORE_PROJECT_ID }, FIRESTORE_PROJECT_ID)),
);

export function createTestDependencies(overrides: Partial<Dependencies> = {}): Dependencies {
  return { ...createLocalDependencies(BASE_PORT), firestore: getTestFirestore(), ...overrides };
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@test.example`;
}

interface TestCompanyOptions {
  /** Selects the sample company. The default, IE, gives English, EUR and 23% VAT. */
  country?: keyof typeof SAMPLE_COMPANIES;
  details?: Partial<CompanySetup & CompanySettings>;
  /** For example, a fixed clock or a failing mail sender. */
  dependencies?: Partial<Dependencies>;
}

/** Creates an isolated company with one account per role. Tests never share or clear data. */
export function createTestCompany({
  country = "IE",
  details,
  dependencies,
}: TestCompanyOptions = {}): Promise<SeededCompany> {
  const emailDomain = `${randomUUID().slice(0, 8)}.example`;
  return seedCompany(createTestDependencies(dependencies), emailDomain, {
    ...SAMPLE_COMPANIES[country],
    ...details,
  });
}
