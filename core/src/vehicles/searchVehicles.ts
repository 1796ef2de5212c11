import { deburr, orderBy } from "es-toolkit";

import { getVehicleName, type Vehicle } from "./vehicle";

function normalizeText(text: string): string {
  return deburr(text)
    .toUpperCase()
    .replace(/[\s.·-]/g, "");
}

/** Matches each word of `query` in the plate, VIN, name or engine code. Newest entries first. */
export function searchVehicles(vehicles: readonly Vehicle[], query: string): Vehicle[] {
  const words = query.split(/\s+/).map(normalizeText).filter(Boolean);
  function matchesQuery(vehicle: Vehicle): boolean {
    const { plate, vin, engineCode } = vehicle;
    const text = normalizeText([plate, vin, getVehicleName(vehicle), engineCode].join("|"));
    return words.every((word) => text.includes(word));
  }
  const matches = words.length === 0 ? vehicles : vehicles.filter(matchesQuery);
  return orderBy(matches, ["entryDate", "createdAt"], ["desc", "desc"]);
}
