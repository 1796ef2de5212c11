import { getCollection } from "@bielora/backend/db/references";
import { MEMBERS } from "@bielora/core/access/member";
import { type Language, LANGUAGES, LOCALES } from "@bielora/core/common/language";
import type { Page } from "@playwright/test";
import { difference } from "es-toolkit";

import { expect, test } from "./support/fixtures";
import { listRoutes, openPath, resolveRoute, waitForScreen } from "./support/routes";
import {
  findAccessibilityViolations,
  findLayoutDefects,
  findUntranslatedTexts,
} from "./support/screenDefects";
import { signIn } from "./support/ui";
import { runWithoutTriggers } from "../../dev/runtime/emulators";
import { createAccount, type SeededCompany } from "../../dev/seed/accounts";
import { insertOrder } from "../../dev/seed/records/orders";
import { seedYard } from "../../dev/seed/seedDemo";
import { enableStorefront } from "../../dev/seed/storefront";
import { createTestCompany, createTestDependencies, createUniqueEmail } from "../support/backend";
import { PHONE_VIEWPORT } from "../support/browser";
import { BASE_PORT, ENDPOINTS } from "../support/stack";

// axe skips content that is scrolled out of view, so the viewport is as tall as a long form.
test.use({ viewport: { ...PHONE_VIEWPORT, height: 1600 } });

const MEMBER_ROUTES = listRoutes("(app)");

/** The routes outside a company. Each needs its own session state, and uses the device's language. */
const OPENERS_BY_ROUTE: Record<string, (page: Page) => Promise<unknown>> = {
  "/+not-found": (page) => page.goto("/no-such-page"),
  "/setup": async (page) =>
    signIn(page, await createAccount(createTestDependencies(), { email: createUniqueEmail() })),
  "/sign-in": (page) => page.goto("/sign-in"),
  "/unreachable": async (page) => {
    await page.route(`${ENDPOINTS.firestoreUrl}/**`, (route) => route.abort());
    await signIn(page, (await createTestCompany()).admin);
  },
};

async function setMemberLanguage(
  page: Page,
  yard: SeededCompany,
  language: Language,
): Promise<void> {
  await getCollection(yard, MEMBERS).doc(yard.admin.userId).update({ language });
  await page.waitForFunction(
    (locale) => document.documentElement.lang === locale,
    LOCALES[language],
  );
}

async function setDeviceLanguage(page: Page, language: Language): Promise<void> {
  await page.addInitScript((locale) => {
    Object.defineProperty(navigator, "languages", { value: [locale], configurable: true });
  }, LOCALES[language]);
  await page.reload();
  await expect(page.locator("html")).toHaveAttribute("lang", LOCALES[language]);
}

/** Asserts softly, so that one run reports the defects of every screen. */
async function checkScreen(
  page: Page,
  route: string,
  setLanguage: (language: Language) => Promise<void>,
): Promise<void> {
  for (const language of LANGUAGES) {
    await setLanguage(language);
    await waitForScreen(page);
    expect.soft(await findUntranslatedTexts(page), `${route} in ${language}`).toEqual([]);
    expect.soft(await findLayoutDefects(page), `${route} in ${language}`).toEqual([]);
  }
  expect.soft(await findAccessibilityViolations(page), `${route} in light mode`).toEqual([]);
  await setColorScheme(page, "dark");
  expect
    .soft(await findAccessibilityViolations(page, ["color-contrast"]), `${route} in dark mode`)
    .toEqual([]);
  await setColorScheme(page, "light");
}

async function setColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  const backgroundColor = { light: "rgb(248, 250, 252)", dark: "rgb(15, 23, 42)" }[colorScheme];
  await page.emulateMedia({ colorScheme });
  await expect(page.locator("body")).toHaveCSS("background-color", backgroundColor);
  // Controls fade to their new colors, and axe would measure the intermediate ones.
  await page.evaluate(() => {
    for (const animation of document.getAnimations())
      if (animation instanceof CSSTransition) animation.finish();
  });
}

test("every member screen is translated, fits a small phone and is accessible", async ({
  page,
}) => {
  test.slow();
  const yard = await createTestCompany({ country: "DE" });
  await runWithoutTriggers(BASE_PORT, async () => {
    await seedYard({ ...yard, size: "small" });
    await enableStorefront(yard);
    await insertOrder(yard, { state: "draft" });
  });
  await signIn(page, yard.admin, "/more");
  await waitForScreen(page);

  for (const route of MEMBER_ROUTES) {
    await test.step(route, async () => {
      await openPath(page, await resolveRoute(yard, route));
      await checkScreen(page, route, (language) => setMemberLanguage(page, yard, language));
    });
  }
});

for (const [route, openRoute] of Object.entries(OPENERS_BY_ROUTE)) {
  test(`${route} is translated, fits a small phone and is accessible`, async ({ page }) => {
    await openRoute(page);
    await checkScreen(page, route, (language) => setDeviceLanguage(page, language));
  });
}

test("every route outside a company has an opener", () => {
  expect(Object.keys(OPENERS_BY_ROUTE)).toEqual(difference(listRoutes(), MEMBER_ROUTES));
});
