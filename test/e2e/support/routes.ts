import { readdirSync } from "node:fs";
import path from "node:path";

import { getCollection } from "@bielora/backend/db/references";
import { CHANNELS } from "@bielora/core/channels/channel";
import type { CollectionDefinition, CompanyRecord } from "@bielora/core/common/collection";
import { CUSTOMERS } from "@bielora/core/customers/customer";
import { INVOICES } from "@bielora/core/invoices/invoice";
import { ORDERS } from "@bielora/core/orders/order";
import { PARTS } from "@bielora/core/stock/part";
import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { WASTE_REGISTER } from "@bielora/core/waste/register";
import { expect, type Page } from "@playwright/test";

import type { SeededCompany } from "../../../dev/seed/accounts";
import { PROJECT_ROOT } from "../../../scripts/paths";

const ROUTES_DIRECTORY = path.join(PROJECT_ROOT, "frontend/app");

/** Lists the route patterns, such as `/stock/[id]/edit`, under a subdirectory of `frontend/app`. */
export function listRoutes(subdirectory = ""): string[] {
  return readdirSync(path.join(ROUTES_DIRECTORY, subdirectory), {
    recursive: true,
    encoding: "utf8",
  })
    .filter((fileName) => fileName.endsWith(".tsx") && !fileName.endsWith("_layout.tsx"))
    .map((fileName) => {
      const segments = fileName.replace(/\.tsx$/, "").split(path.sep);
      return `/${segments.filter((segment) => segment !== "index" && !segment.startsWith("(")).join("/")}`;
    })
    .sort();
}

/** Fills the parameters of `route` with records of the demo yard that make its screen usable. */
export async function resolveRoute(yard: SeededCompany, route: string): Promise<string> {
  async function findId<T extends CompanyRecord>(
    definition: CollectionDefinition<T>,
    field: keyof T & string,
    value: string,
  ): Promise<string> {
    const snapshot = await getCollection(yard, definition).where(field, "==", value).limit(1).get();
    const id = snapshot.docs[0]?.id;
    if (!id) throw new Error(`No document in ${definition.name} has ${field} == "${value}"`);
    return id;
  }

  function findRouteId(): Promise<string> {
    if (route.endsWith("/depollution")) return findId(VEHICLES, "state", "received");
    if (route.startsWith("/vehicles")) return findId(VEHICLES, "state", "dismantling");
    if (route.startsWith("/stock")) return findId(PARTS, "condition", "used");
    if (route.startsWith("/waste")) return findId(WASTE_REGISTER, "kind", "hulkSent");
    if (route.startsWith("/orders")) return findId(ORDERS, "state", "draft");
    if (route.startsWith("/customers")) return findId(CUSTOMERS, "country", yard.company.country);
    if (route.startsWith("/invoices")) return findId(INVOICES, "state", "paid");
    if (route.startsWith("/channels")) return findId(CHANNELS, "kind", "marketplace");
    throw new Error(`No sample record is defined for route "${route}"`);
  }

  if (route.includes("[id]")) return route.replace("[id]", await findRouteId());
  if (route === "/stock/dismantle")
    return `${route}?vehicleId=${await findId(VEHICLES, "state", "dismantling")}`;
  if (route === "/invoices/new")
    return `${route}?orderId=${await findId(ORDERS, "state", "confirmed")}`;
  return route;
}

/** Waits until the current screen has its heading and no skeleton. */
export async function waitForScreen(page: Page): Promise<void> {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await expect(page.getByRole("progressbar").and(page.getByTestId("skeleton"))).toHaveCount(0);
}

/**
 * Opens another screen through the History API, which is much faster than loading the app again.
 * Fails if the current screen asks about unsaved changes.
 */
export async function openPath(page: Page, appPath: string): Promise<void> {
  await page.evaluate((url) => {
    document.title = "";
    history.replaceState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
  }, appPath);
  await expect(page).toHaveTitle(/Bielora$/);
  await waitForScreen(page);
}
