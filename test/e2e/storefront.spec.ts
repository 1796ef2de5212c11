import { expect, test } from "./support/fixtures";
import { fillFields, getButton, getText, signIn } from "./support/ui";
import { connectFakeChannel } from "../../dev/seed/records/channels";
import { insertPart } from "../../dev/seed/records/parts";
import { enableStorefront } from "../../dev/seed/storefront";
import { createTestCompany, createUniqueEmail } from "../support/backend";
import { readLatestMessage } from "../support/inbox";

test("a buyer finds and orders a part, and it leaves the other channels", async ({ page }) => {
  const yard = await createTestCompany();
  const { sku } = await insertPart(yard, { title: "Brake disc", oeRef: "1K0 615 301 AA" });
  const marketplace = await connectFakeChannel(yard);
  expect(await marketplace.findListing(sku)).toBeDefined();
  const email = createUniqueEmail();

  await page.goto(await enableStorefront(yard));
  await page.getByRole("searchbox").fill("1k0615301");
  await getButton(page, "Search").click();
  await page.getByRole("link", { name: "Brake disc" }).click();
  await page.getByRole("link", { name: "Order this part" }).click();
  await fillFields(page, { Name: "Harbour Garage", "E-mail": email });
  await getButton(page, "Send me the confirmation link").click();
  await expect(getText(page, "Check your e-mail")).toBeVisible();
  await page.goto(/http\S+/.exec((await readLatestMessage(email)).text)[0]);
  await getButton(page, "Order with obligation to pay").click();

  await expect(getText(page, "Thank you for your order")).toBeVisible();
  await expect.poll(() => marketplace.findListing(sku)).toBeUndefined();
});

test("a title with markup stays text", async ({ page }) => {
  const title = '<b>Door</b> "left" </script><img src=x>';
  const yard = await createTestCompany();
  await insertPart(yard, { title });

  await page.goto(await enableStorefront(yard));
  await getText(page, title).click();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
  await expect(page.locator("b, img")).toHaveCount(0);
});

test("an admin switches the store on and opens it", async ({ page, context }) => {
  const yard = await createTestCompany();
  await insertPart(yard, { title: "Alternator", priceCents: 10_000 });
  await signIn(page, yard.admin, "/channels/storefront");

  await page.getByRole("switch", { name: "Store switched on" }).click();
  await fillFields(page, { "Web address": yard.companyId });
  await getButton(page, "Save").click();
  const [storePage] = await Promise.all([
    context.waitForEvent("page"),
    getButton(page, "Open store").click(),
  ]);

  await expect(storePage.getByRole("link", { name: /Alternator.*€123\.00/ })).toBeVisible();
});
