import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import it from "./locales/it.json";
import pt from "./locales/pt.json";
import type { PartCondition, PartFields, PartSide } from "./part";
import { findPartType, type PartGroup } from "./partTypes";
import type { Language } from "../common/language";
import { getVehicleName, type VehicleFields } from "../vehicles/vehicle";

const NAMES: Record<Language, typeof en> = { de, en, es, fr, it, pt };

/** Returns "" for null and for an unknown `partTypeId`. */
export function getPartTypeName(partTypeId: string | null, language: Language): string {
  const partType = findPartType(partTypeId);
  return partType ? NAMES[language].partTypes[partType.id] : "";
}

export function getPartGroupName(group: PartGroup, language: Language): string {
  return NAMES[language].groups[group];
}

export function getSideName(side: PartSide, language: Language): string {
  return NAMES[language].sides[side];
}

export function getConditionName(condition: PartCondition, language: Language): string {
  return NAMES[language].conditions[condition];
}

/**
 * Builds a title such as "Headlight left Renault Clio 2014". `titleSides` holds the trade's
 * abbreviations, which need no gender agreement with the part name.
 */
export function buildPartTitle(
  { partType, side }: Pick<PartFields, "partType" | "side">,
  vehicle: Pick<VehicleFields, "make" | "model" | "year"> | undefined,
  language: Language,
): string {
  return [
    getPartTypeName(partType, language),
    side && NAMES[language].titleSides[side],
    vehicle && getVehicleName(vehicle),
  ]
    .filter(Boolean)
    .join(" ");
}
