import {
  buildDefaultSettings,
  getStoreUrl,
  type StorefrontSettings,
} from "@bielora/core/storefront/storefront";

import type { SeededCompany } from "./accounts";
import type { DemoYard } from "./demoYard";

export const DEMO_STORE_SLUG = "demo-yard";

/** Switches on a company's store and returns its URL. The default slug derives from the company's id. */
export async function enableStorefront(
  yard: SeededCompany,
  overrides: Partial<StorefrontSettings> = {},
): Promise<string> {
  const settings = {
    ...buildDefaultSettings(yard.company),
    enabled: true,
    slug: yard.companyId.toLowerCase(),
    offersShipping: true,
    shippingCents: 990,
    iban: "IE29AIBK93115212345678",
    ...overrides,
  };
  await yard.admin.call("storefront", "saveStorefront", settings);
  return getStoreUrl(yard.functionsUrl, settings.slug);
}

export async function seedStorefront(yard: DemoYard): Promise<void> {
  if (yard.size !== "full") return;
  await enableStorefront(yard, {
    slug: DEMO_STORE_SLUG,
    name: "Quarry Road Parts",
    shipsAcrossEu: true,
    openingHours: "Monday to Friday 8:30–17:30\nSaturday 9:00–13:00",
    terms:
      "Used parts carry a 12-month warranty.\n\nYou may withdraw from an online order within 14 days of receiving the part. Tell us by e-mail and return the part unfitted.",
    privacyPolicy:
      "We use your name, address, e-mail and phone number only to handle your order and its invoice. This store sets no cookies.",
  });
}
