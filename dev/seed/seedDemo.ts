import type { Dependencies } from "@bielora/backend/dependencies";
import { ROLES, type Role } from "@bielora/core/access/permissions";
import { mapValues, pick } from "es-toolkit";

import { seedCompany } from "./accounts";
import { seedApiKeys } from "./apiKeys";
import { seedChannels } from "./channels";
import type { DemoYard } from "./demoYard";
import { seedInvoices } from "./invoices";
import { seedPhotos } from "./photos";
import { seedSales, seedSalesTotals } from "./sales";
import { SAMPLE_COMPANIES } from "./sampleCompanies";
import { seedStock } from "./stock";
import { seedStorefront } from "./storefront";
import { seedVehicles } from "./vehicles";
import { seedWaste } from "./waste";

export interface DemoCompany {
  id: string;
  logins: Record<Role, { email: string; password: string }>;
  keys: { stock: string; ecommerce: string };
}

/** Fills an empty company. Each step reads what the earlier steps wrote. */
export async function seedYard(yard: DemoYard): Promise<DemoCompany> {
  await seedVehicles(yard);
  await seedStock(yard);
  await seedPhotos(yard);
  await seedWaste(yard);
  await seedSales(yard);
  await seedInvoices(yard);
  await seedChannels(yard);
  await seedStorefront(yard);
  await seedSalesTotals(yard);
  return {
    id: yard.companyId,
    logins: mapValues(pick(yard, ROLES), (account) => pick(account, ["email", "password"])),
    keys: await seedApiKeys(yard),
  };
}

export async function seedDemo(dependencies: Dependencies): Promise<DemoCompany[]> {
  const first = await seedCompany(dependencies, "yard.example", SAMPLE_COMPANIES.IE);
  const second = await seedCompany(dependencies, "hof.example", SAMPLE_COMPANIES.DE);
  return [await seedYard({ ...first, size: "full" }), await seedYard({ ...second, size: "small" })];
}
