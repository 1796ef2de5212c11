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
