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
export type DepollutionStep = (typeof DEPOLLUTION_STEPS)[number];

export type DepollutionSteps = Partial<Record<DepollutionStep, "done" | "na">>;

/** Lines that can be recorded on any open vehicle. They do not affect its state. */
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

export function isDepollutionStep(step: WasteStep): step is DepollutionStep {
  return DEPOLLUTION_STEPS.some((depollutionStep) => depollutionStep === step);
}

export function getOpenSteps(steps: DepollutionSteps): DepollutionStep[] {
  return DEPOLLUTION_STEPS.filter((step) => !steps[step]);
}
