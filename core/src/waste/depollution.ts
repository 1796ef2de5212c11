export const DEPOLLUTION_STEPS = [
  "battery",
  "fuel",
  "oil",
  "coolant",
  "brakeFluid",
  "acGas",
  "airbags",
  "tyres",
  "catalyst",
] as const;
type DepollutionStep = (typeof DEPOLLUTION_STEPS)[number];

/** Optional lines. A vehicle becomes depolluted without them. */
export const EXTRA_STEPS = [
  "tractionBattery",
  "gasTank",
  "filters",
  "otherFluids",
  "mercury",
  "glass",
  "plastics",
  "metals",
  "other",
] as const;
export type ExtraStep = (typeof EXTRA_STEPS)[number];

export const WASTE_STEPS = [...DEPOLLUTION_STEPS, ...EXTRA_STEPS] as const;
export type WasteStep = DepollutionStep | ExtraStep;

/** The status of the latest entry for each step. */
export type DepollutionSteps = Partial<Record<WasteStep, "done" | "na">>;

export function getOpenSteps(steps: DepollutionSteps): DepollutionStep[] {
  return DEPOLLUTION_STEPS.filter((step) => !steps[step]);
}
