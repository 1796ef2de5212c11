import { readFile } from "node:fs/promises";

import { getCollection } from "@bielora/backend/db/references";
import { type MovementKind, WASTE_REGISTER } from "@bielora/core/waste/register";
import type { Page } from "@playwright/test";
import { sum } from "es-toolkit";

import { expect, test } from "./support/fixtures";
import { fillFields, getButton, getDialog, getText, selectOption, signIn } from "./support/ui";
import { fillVehicleForm, getStepCard, recordSteps } from "./support/vehicles";
import type { SeededCompany } from "../../dev/seed/accounts";
import { createTestCompany } from "../support/backend";

const VIN = "JTDKN36U601234567";
const REGISTERED_KG = 1445;
const HULK_KG = 980;

/** Quantity times factor, for everything but fuel, which the mass balance leaves out. */
const REMOVED_KG = {
  battery: 15,
  oil: 6 * 0.88,
  coolant: 4 * 1.07,
  brakeFluid: 0.5 * 1.05,
  airbags: 2 * 1.5,
  tyres: 4 * 8,
  catalyst: 4,
  tractionBattery: 41.5,
};

function getPrintedPage(page: Page) {
  return page.frameLocator("#print-frame").locator("body");
}

async function waitForRegisterEntry(yard: SeededCompany, kind: MovementKind) {
  const query = getCollection(yard, WASTE_REGISTER).where("kind", "==", kind);
  await expect.poll(async () => (await query.get()).size).toBe(1);
}

async function sendLoad(page: Page, wasteName: string, massKg: number, operation: string) {
  await page.getByRole("button", { name: wasteName }).click();
  await fillFields(page, {
    "Mass (kg)": String(massKg),
    Destination: "Northgate Recovery",
    Carrier: "Greenline Transport",
  });
  await selectOption(page, "R/D code", operation);
  await getButton(page, "Enter in register").click();
  await expect(getButton(page, "Yearly report")).toBeVisible();
  await expect(page.getByRole("button", { name: wasteName })).toBeHidden();
}

test("a hybrid goes from its arrival to the yearly report", async ({ page, context }) => {
  const yard = await createTestCompany();

  await test.step("arrival", async () => {
    await signIn(page, yard.operator, "/vehicles/new");
    await fillVehicleForm(page, { VIN, Model: "Prius", Mass: String(REGISTERED_KG) }, "Hybrid");
    await page.getByRole("button", { name: "Add intake details" }).click();
    await fillFields(page, {
      Name: "Westway Couriers Ltd",
      "Street and number": "5 Dock Road",
      City: "Galway",
    });
    await selectOption(page, "Nationality", "Ireland");
    await selectOption(page, "Registration papers", "Handed in");
    await getButton(page, "Save").click();
    await expect(getText(page, /Depollution is due by/)).toBeVisible();
    await waitForRegisterEntry(yard, "vehicleReceived");
  });

  await test.step("certificate", async () => {
    await getButton(page, "Issue certificate").click();
    await fillFields(page, {
      "Authority’s name": "County Council",
      "Authority’s address": "1 Civic Square",
    });
    await getButton(page, "Issue certificate").click();
    await expect(getText(page, /^COD-\d{4}-00001$/)).toBeVisible();
    await getButton(page, "Share PDF").click();
    await expect(getPrintedPage(page)).toContainText(VIN);
    await expect(getPrintedPage(page)).toContainText("Westway Couriers Ltd");
  });

  await test.step("depollution, partly offline", async () => {
    await getButton(page, "Start depollution").click();
    await getButton(getStepCard(page, "Battery"), "Done").dblclick();
    await getButton(getStepCard(page, "Oil"), "More").click();
    await recordSteps(page, ["Fuel", "Oil", "Coolant"]);

    await context.setOffline(true);
    await recordSteps(page, ["AC gas"], "N/A");
    await recordSteps(page, ["Brake fluid", "Airbags", "Tyres", "Catalyst"]);
    await getButton(getStepCard(page, "Traction battery"), "Quantity, unit and code").click();
    await fillFields(getDialog(page), { Quantity: String(REMOVED_KG.tractionBattery) });
    await selectOption(page, "Waste code", "16 06 08* NiMH batteries");
    await getButton(getDialog(page), "Save").click();
    await getButton(page, "Back to the vehicle").click();
    await expect(getText(page, "Depolluted")).toBeVisible();
    await expect(page.getByRole("button", { name: /^Traction battery/ })).toContainText("Pending");

    await context.setOffline(false);
    await expect(getText(page, "Pending")).toHaveCount(0);
  });

  await test.step("part and hulk", async () => {
    const vehicleUrl = page.url();
    await getButton(page, "Dismantle part").click();
    await fillFields(page, { Title: "Inverter" });
    await getButton(page, "Save").click();
    await expect(page).not.toHaveURL(/stock\/new/);
    await page.goto(vehicleUrl);
    await getButton(page, "Close (hulk sent)").click();
    await fillFields(page, {
      "Hulk mass": String(HULK_KG),
      Destination: "Estuary Shredding",
      Carrier: "Bog Road Haulage",
    });
    await getButton(page, "Close vehicle").click();
    await expect(getText(page, "Closed")).toBeVisible();
    await waitForRegisterEntry(yard, "hulkSent");
  });

  await test.step("loads", async () => {
    await page.goto("/waste");
    await sendLoad(page, "NiMH batteries", REMOVED_KG.tractionBattery, "R4 Recycling of metals");
    await sendLoad(page, "Tyres", REMOVED_KG.tyres, "R1 Use as fuel");
  });

  const vehicleKg = REGISTERED_KG - 75 - 40;
  const reusedKg = vehicleKg - HULK_KG - sum(Object.values(REMOVED_KG));
  const recycledKg = reusedKg + REMOVED_KG.tractionBattery + HULK_KG * 0.83;
  const recoveredKg = recycledKg + REMOVED_KG.tyres + HULK_KG * 0.1;
  const formatRate = (massKg: number) => (Math.floor((massKg / vehicleKg) * 1000) / 10).toFixed(1);

  await test.step("rates", async () => {
    await getButton(page, "Yearly report").click();
    await expect(
      getText(page, /rates need a hulk sent in this year and the shredder/),
    ).toBeVisible();
    await getButton(page, "Shredder’s figures").click();
    await fillFields(page, {
      "Recycled by the shredder": "83",
      "Energy recovery by the shredder": "10",
    });
    await getButton(getDialog(page), "Save").click();
    await expect(page.getByRole("group", { name: "Reuse and recycling" })).toContainText(
      `${formatRate(recycledKg)}%`,
    );
    await expect(page.getByRole("group", { name: "Reuse and recovery" })).toContainText(
      `${formatRate(recoveredKg)}%`,
    );
  });

  await test.step("CSV and PDF", async () => {
    const download = page.waitForEvent("download");
    await getButton(page, "Share CSV").click();
    const lines = (await readFile(await (await download).path(), "utf8")).split("\r\n");
    expect(lines).toEqual(
      expect.arrayContaining([
        '16 01 04*,"Vehicles, not depolluted",0.000,1445.000,0.000,1445.000,0.000,0.000',
        "13 02 08*,Engine and gear oil,0.000,0.000,5.280,0.000,0.000,5.280",
        "16 06 01*,Lead-acid batteries,0.000,0.000,15.000,0.000,0.000,15.000",
        "16 06 08*,NiMH batteries,0.000,0.000,41.500,0.000,41.500,0.000",
        "Estuary Shredding,,16 01 06,R4,1,980.000",
        `Parts for reuse,${reusedKg.toFixed(3)}`,
      ]),
    );
    await getButton(page, "Share PDF").click();
    await expect(
      getPrintedPage(page).locator("tr", { hasText: "Reuse and recovery" }),
    ).toContainText(formatRate(recoveredKg));
  });
});
