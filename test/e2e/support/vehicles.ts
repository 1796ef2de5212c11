import { expect, type Locator, type Page } from "@playwright/test";

import { fillFields, getButton } from "./ui";

export const STEP_LABELS = [
  "Battery",
  "Fuel",
  "Oil",
  "Coolant",
  "Brake fluid",
  "AC gas",
  "Airbags",
  "Tyres",
  "Catalyst",
];

/** Fills the required fields of the open vehicle form. The make follows from the VIN. */
export async function fillVehicleForm(
  page: Page,
  valuesByLabel: Record<string, string> = {},
  fuel = "Diesel",
): Promise<void> {
  await fillFields(page, {
    Plate: "03-D-4521",
    VIN: "WVWZZZ1JZ3W386250",
    Model: "Golf",
    Year: "2003",
    Mass: "1215",
    ...valuesByLabel,
  });
  await page.getByRole("radio", { name: fuel }).click();
}

export function getStepCard(page: Page, stepLabel: string): Locator {
  return page.getByRole("group", { name: stepLabel, exact: true });
}

/** Records steps on the open checklist, at their suggested quantities. */
export async function recordSteps(
  page: Page,
  stepLabels: string[],
  buttonName: "Done" | "N/A" = "Done",
): Promise<void> {
  for (const stepLabel of stepLabels) {
    const card = getStepCard(page, stepLabel);
    await getButton(card, buttonName).click();
    await expect(card.getByRole("status")).toBeVisible();
  }
}
