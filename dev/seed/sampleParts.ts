import type { PartTypeId } from "@bielora/core/stock/partTypes";

/** In a reference pattern, `#` stands for a digit and `@` for a letter. */
export const IAM_REFERENCE_PATTERNS = {
  Bosch: "0 986 0## ###",
  Valeo: "4#####",
  Denso: "DCP#####",
  Hella: "1EL 01# ###-##1",
  TRW: "BH@###E",
  Sachs: "31# ###",
  Garrett: "7#####-500#S",
  Mahle: "CR ### 000S",
};

/** OE reference patterns by the start of the make's name. */
export const OE_REFERENCE_PATTERNS: [make: RegExp, pattern: string][] = [
  [/^(Volkswagen|Audi|SEAT|[SŠ]koda)/i, "#@0 ### ### @"],
  [/^(Renault|Dacia)/, "#########R"],
  [/^(Peugeot|Citro)/, "98######80"],
  [/^(Toyota|Nissan|Hyundai|Kia)/, "#####-#@###"],
  [/^(BMW|MINI)/i, "## ## 7 ### ###"],
  [/^Mercedes/, "A 20# ### ## ##"],
  [/^Ford/, "@@#1-##@###-@@"],
];
export const DEFAULT_OE_REFERENCE_PATTERN = "5#######";

export type SamplePart = [
  partType: PartTypeId,
  usedPriceEuros: number,
  weightKg: number,
  brand?: keyof typeof IAM_REFERENCE_PATTERNS,
];

export const COMBUSTION_PARTS: SamplePart[] = [
  ["engine", 850, 125],
  ["manualGearbox", 380, 38],
  ["turbocharger", 210, 7.5, "Garrett"],
  ["injector", 70, 0.6, "Bosch"],
  ["throttleBody", 55, 0.9, "Bosch"],
  ["egrValve", 60, 1.4, "Valeo"],
  ["fuelPump", 50, 1.3, "Bosch"],
  ["alternator", 80, 5.8, "Valeo"],
  ["starterMotor", 55, 3.1, "Bosch"],
  ["engineControlUnit", 130, 0.8, "Bosch"],
];

export const COMMON_PARTS: SamplePart[] = [
  ["headlight", 95, 3.4, "Hella"],
  ["tailLight", 45, 1.2, "Hella"],
  ["fogLight", 22, 0.4, "Valeo"],
  ["doorMirror", 55, 1.5],
  ["door", 140, 22],
  ["bonnet", 120, 13],
  ["bumper", 125, 6],
  ["wing", 60, 2.8],
  ["tailgate", 170, 21],
  ["windowRegulator", 40, 1.6, "Valeo"],
  ["radiator", 50, 4, "Mahle"],
  ["acCompressor", 110, 5.5, "Denso"],
  ["absPump", 100, 2.1, "Bosch"],
  ["brakeCaliper", 35, 3.6, "TRW"],
  ["brakeDisc", 20, 7],
  ["steeringRack", 135, 9, "TRW"],
  ["shockAbsorber", 38, 4.5, "Sachs"],
  ["driveshaft", 60, 6.5],
  ["alloyWheel", 65, 9],
  ["wiperMotor", 32, 1.8, "Valeo"],
  ["instrumentCluster", 65, 0.9],
  ["radio", 75, 1.4],
  ["driverAirbag", 85, 1.3],
];
