import { deburr } from "es-toolkit";

import type { PartFields } from "../stock/part";
import type { PartTypeId } from "../stock/partTypes";

/** Either restriction keeps a part off the public channels. */
type SaleRestriction = "barred" | "tradeOnly";

export type RestrictablePart = Pick<PartFields, "partType" | "condition" | "title">;

const PYROTECHNIC_PART_TYPES: ReadonlySet<string> = new Set<PartTypeId>([
  "driverAirbag",
  "passengerAirbag",
  "curtainAirbag",
  "seatAirbag",
  "kneeAirbag",
  "beltPretensioner",
]);

const PYROTECHNIC_TITLE = /air[ -]?bag|pre-?tens(or|ion)|gurtstraffer|coussin gonflable/i;

/** Germany: AltfahrzeugV, Annex 3.2, has a scrapped car's pyrotechnics disposed of or fired. */
const COUNTRIES_BARRING_USED_PYROTECHNICS = ["DE"];

/** Italy: Legislative Decree 209/2003, Annex III. This list is unverified, so it only advises. */
const SAFETY_PART_TYPES_BY_COUNTRY: Partial<Record<string, PartTypeId[]>> = {
  IT: [
    ...(["brakeCaliper", "brakeDisc", "brakeServo", "masterCylinder", "absPump"] as const),
    ...(["steeringRack", "steeringColumn", "steeringPump", "steeringKnuckle"] as const),
    ...(["shockAbsorber", "controlArm", "subframe", "rearAxle", "driveshaft", "seatBelt"] as const),
  ],
};

/** Imported parts often have no part type, so their title decides until one is chosen. */
function isPyrotechnic({ partType, title }: RestrictablePart): boolean {
  return partType === null
    ? PYROTECHNIC_TITLE.test(deburr(title))
    : PYROTECHNIC_PART_TYPES.has(partType);
}

/** Loose airbags and pretensioners are trade-only under Directive 2013/29/EU, article 7(4). */
export function getSaleRestriction(
  part: RestrictablePart,
  country: string,
): SaleRestriction | null {
  if (!isPyrotechnic(part)) return null;
  const isBarred =
    part.condition !== "new" && COUNTRIES_BARRING_USED_PYROTECHNICS.includes(country);
  return isBarred ? "barred" : "tradeOnly";
}

/** True for a used safety part that `country` may reserve for repair businesses. */
export function isRegulatedSafetyPart(part: RestrictablePart, country: string): boolean {
  const partTypes = SAFETY_PART_TYPES_BY_COUNTRY[country] ?? [];
  return part.condition === "used" && partTypes.some((partType) => partType === part.partType);
}
