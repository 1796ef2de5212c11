import { parseArgs } from "node:util";

import type { CompanyScope } from "@bielora/backend/db/references";
import { union } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { type Firestore, getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

import { planCounterAdvance } from "./advanceCounters";
import { planRecordCopy } from "./copyIssuedRecords";
import { applyRepairs, type Repair } from "./repair";
import { runMain } from "../runMain";

const USAGE = `Usage:
  npm run -s restore:repair -- --project ID --source-database ID [--apply]
  npm run -s restore:repair -- --project ID --company ID [--invoice NUMBER]... [--certificate NUMBER] [--register-entry NUMBER] [--apply]`;

const OPTIONS = {
  project: { type: "string" },
  "source-database": { type: "string" },
  company: { type: "string" },
  invoice: { type: "string", multiple: true },
  certificate: { type: "string" },
  "register-entry": { type: "string" },
  apply: { type: "boolean", default: false },
} as const;

const commonOptionsSchema = z.strictObject({ project: z.string().min(1), apply: z.boolean() });

const optionsSchema = z.union([
  commonOptionsSchema.extend({ "source-database": z.string().min(1) }),
  commonOptionsSchema.extend({
    company: z.string().min(1),
    invoice: z.array(z.string()).default([]),
    certificate: z.string().optional(),
    "register-entry": z.coerce.number().int().positive().optional(),
  }),
]);

async function listCompanyIds(firestore: Firestore): Promise<string[]> {
  const companies = await firestore.collection("companies").listDocuments();
  return companies.map((company) => company.id);
}

/** Reports a failure and sets the exit code, so that the other companies are still repaired. */
async function repairCompany(
  target: CompanyScope,
  planRepairs: () => Promise<Repair[]>,
  shouldApply: boolean,
): Promise<void> {
  try {
    const repairs = await planRepairs();
    for (const { description } of repairs) console.log(`${target.companyId}: ${description}`);
    if (shouldApply) await applyRepairs(target.firestore, repairs);
  } catch (error) {
    console.error(`${target.companyId}: NOT REPAIRED. ${String(error)}`);
    process.exitCode = 1;
  }
}

runMain(async () => {
  const options = optionsSchema.safeParse(parseArgs({ options: OPTIONS }).values).data;
  if (!options) throw new Error(USAGE);
  const app = initializeApp({ projectId: options.project });
  const firestore = getFirestore(app);

  if ("company" in options) {
    const target = { firestore, companyId: options.company };
    const { invoice: invoices, certificate, "register-entry": registerEntry } = options;
    const lastNumbers = { invoices, certificate, registerEntry };
    await repairCompany(target, () => planCounterAdvance(target, lastNumbers), options.apply);
  } else {
    const sourceFirestore = getFirestore(app, options["source-database"]);
    for (const companyId of union(
      await listCompanyIds(sourceFirestore),
      await listCompanyIds(firestore),
    )) {
      const source = { firestore: sourceFirestore, companyId };
      const target = { firestore, companyId };
      await repairCompany(target, () => planRecordCopy(source, target), options.apply);
    }
  }
  if (!options.apply) console.log("Nothing was written. Add --apply to make these changes.");
});
