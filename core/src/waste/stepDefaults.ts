import type { ExtraStep, WasteStep } from "./depollution";
import {
  getWasteCodeDetails,
  isWasteCodeValidOn,
  type MaterialCode,
  materialCodeSchema,
} from "./wasteCodes";
import { GRAMS_PER_KG, type WasteEntryFields, type WasteUnit } from "./wasteEntry";
import type { Fuel } from "../vehicles/vehicle";

interface StepDefaults {
  /** The first code that is valid on the entry's date is suggested. */
  codes: [MaterialCode, ...MaterialCode[]];
  unit: WasteUnit;
  quantity: number;
  gramsPerItem?: number;
}

/** Typical figures for a passenger car. They are starting values that the operator adjusts. */
const STEP_DEFAULTS: Record<WasteStep, StepDefaults> = {
  battery: { codes: ["16 06 01", "16 06 07"], unit: "unit", quantity: 1, gramsPerItem: 15_000 },
  fuel: { codes: ["13 07 02", "13 07 01", "13 07 03"], unit: "l", quantity: 5 },
  oil: { codes: ["13 02 08", "13 02 05", "13 02 06"], unit: "l", quantity: 5 },
  coolant: { codes: ["16 01 14", "16 01 15"], unit: "l", quantity: 4 },
  brakeFluid: { codes: ["16 01 13"], unit: "l", quantity: 0.5 },
  acGas: { codes: ["14 06 01", "16 05 04"], unit: "kg", quantity: 0.4 },
  airbags: { codes: ["16 01 10"], unit: "unit", quantity: 2, gramsPerItem: 1500 },
  tyres: { codes: ["16 01 03"], unit: "unit", quantity: 4, gramsPerItem: 8000 },
  catalyst: { codes: ["16 08 01", "16 08 07"], unit: "unit", quantity: 1, gramsPerItem: 4000 },
  tractionBattery: { codes: ["16 06 07", "16 06 08", "16 06 05"], unit: "kg", quantity: 40 },
  gasTank: { codes: ["16 01 16"], unit: "unit", quantity: 1, gramsPerItem: 25_000 },
  filters: { codes: ["16 01 07"], unit: "unit", quantity: 1, gramsPerItem: 400 },
  otherFluids: { codes: ["13 01 13", "13 01 10", "13 01 11"], unit: "l", quantity: 1 },
  mercury: { codes: ["16 01 08"], unit: "unit", quantity: 1, gramsPerItem: 20 },
  glass: { codes: ["16 01 20"], unit: "kg", quantity: 25 },
  plastics: { codes: ["16 01 19"], unit: "kg", quantity: 15 },
  metals: { codes: ["16 01 17", "16 01 18"], unit: "kg", quantity: 50 },
  other: { codes: ["16 01 22", "16 01 21", "16 01 99"], unit: "kg", quantity: 1 },
};

const DEFAULTS_BY_FUEL: Partial<Record<Fuel, Partial<Record<WasteStep, Partial<StepDefaults>>>>> = {
  diesel: { fuel: { codes: ["13 07 01", "13 07 03"] } },
  other: { fuel: { codes: ["13 07 03", "13 07 02", "13 07 01"] } },
  electric: { oil: { quantity: 1 }, tractionBattery: { quantity: 300 } },
};

const SUGGESTED_EXTRA_STEPS: Record<Fuel, ExtraStep[]> = {
  petrol: ["filters"],
  diesel: ["filters"],
  hybrid: ["tractionBattery", "filters"],
  electric: ["tractionBattery"],
  lpg: ["gasTank", "filters"],
  cng: ["gasTank", "filters"],
  other: ["filters"],
};

function getStepDefaults(step: WasteStep, fuel: Fuel): StepDefaults {
  return { ...STEP_DEFAULTS[step], ...DEFAULTS_BY_FUEL[fuel]?.[step] };
}

export function getSuggestedExtraSteps(fuel: Fuel): ExtraStep[] {
  return SUGGESTED_EXTRA_STEPS[fuel];
}

export function isStepUsuallyAbsent(step: WasteStep, fuel: Fuel): boolean {
  return fuel === "electric" && (step === "fuel" || step === "catalyst");
}

/** Returns the codes valid on `eventDate`, with the usual ones for `step` first. */
export function getWasteCodeChoices(step: WasteStep, eventDate: string): MaterialCode[] {
  const codes = new Set([...STEP_DEFAULTS[step].codes, ...materialCodeSchema.options]);
  return [...codes].filter((code) => isWasteCodeValidOn(code, eventDate));
}

export function getDefaultGramsPerUnit({
  step,
  unit,
  wasteCode,
}: Pick<WasteEntryFields, "step" | "unit" | "wasteCode">): number {
  if (unit === "l") return getWasteCodeDetails(wasteCode).gramsPerLitre ?? GRAMS_PER_KG;
  if (unit === "unit") return STEP_DEFAULTS[step].gramsPerItem ?? GRAMS_PER_KG;
  return GRAMS_PER_KG;
}

/** Returns the amount, in thousandths, that one press of + or − changes. */
export function getQuantityIncrement(step: WasteStep): number {
  const { quantity } = STEP_DEFAULTS[step];
  if (quantity < 1) return 100;
  return quantity < 20 ? 1000 : 5000;
}

export function suggestWasteEntry(
  step: WasteStep,
  fuel: Fuel,
  eventDate: string,
): WasteEntryFields {
  const { codes, unit, quantity } = getStepDefaults(step, fuel);
  const wasteCode = codes.find((code) => isWasteCodeValidOn(code, eventDate)) ?? codes[0];
  return {
    step,
    status: "done",
    quantityThousandths: quantity * 1000,
    unit,
    gramsPerUnit: getDefaultGramsPerUnit({ step, unit, wasteCode }),
    isWeighed: false,
    wasteCode,
    eventDate,
  };
}
