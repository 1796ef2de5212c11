import { difference, intersection, isEqual } from "es-toolkit";

import { splitWords } from "../common/text";

interface CarModel {
  id: string;
  name: string;
  /** Empty or "0" if unknown or still in production. */
  year_start: string;
  year_end: string;
}

const ROMAN_NUMERAL = /^[ivx]+$/;

/** A Roman numeral or a chassis code such as "B8", which users usually leave out. */
function isGenerationWord(word: string): boolean {
  return ROMAN_NUMERAL.test(word) || /\d/.test(word);
}

function hasConflictingNumeral(left: string[], right: string[]): boolean {
  const [leftNumeral, rightNumeral] = [left, right].map((words) =>
    words.find((word) => ROMAN_NUMERAL.test(word)),
  );
  return leftNumeral !== undefined && rightNumeral !== undefined && leftNumeral !== rightNumeral;
}

/** Allows one year after the end of production, since a vehicle's year is often its registration. */
function coversYear(model: CarModel, year: number): boolean {
  return year >= Number(model.year_start) && year <= (Number(model.year_end) || Infinity) + 1;
}

/** Returns 0 if `model` is another model line or a variant that `vehicleWords` does not name. */
function countMatchingWords(model: CarModel, vehicleWords: string[]): number {
  const [modelLine = "", ...qualifiers] = splitWords(model.name);
  const isCandidate =
    vehicleWords.includes(modelLine) &&
    difference(qualifiers, vehicleWords).every(isGenerationWord) &&
    !hasConflictingNumeral(qualifiers, vehicleWords);
  return isCandidate ? 1 + intersection(qualifiers, vehicleWords).length : 0;
}

/** Returns undefined for an ambiguous match, because a wrong model misstates what a part fits. */
export function findModel(
  models: CarModel[],
  vehicle: { model: string; year: number },
): CarModel | undefined {
  const vehicleWords = splitWords(vehicle.model);
  const candidates = models
    .filter((model) => coversYear(model, vehicle.year))
    .map((model) => ({ model, matchCount: countMatchingWords(model, vehicleWords) }));
  const highestCount = Math.max(1, ...candidates.map(({ matchCount }) => matchCount));
  const bestCandidates = candidates.filter(({ matchCount }) => matchCount === highestCount);
  return bestCandidates.length === 1 ? bestCandidates[0]?.model : undefined;
}

/** Looks up `vehicleName` in `aliases`, whose lines read "vehicle name; make; model". */
export function findModelAlias(
  aliases: string,
  vehicleName: string,
): { make: string; model: string } | undefined {
  for (const line of aliases.split("\n")) {
    const [name = "", make = "", model = ""] = line.split(";");
    if (isEqual(splitWords(name), splitWords(vehicleName))) return { make, model };
  }
  return undefined;
}
