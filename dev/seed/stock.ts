import { createHash } from "node:crypto";

import { getCollection } from "@bielora/backend/db/references";
import type { Language } from "@bielora/core/common/language";
import { getCompanyLanguage } from "@bielora/core/company/company";
import type { Part } from "@bielora/core/stock/part";
import { buildPartTitle } from "@bielora/core/stock/partNames";
import { findPartType, PART_GROUPS, type PartType } from "@bielora/core/stock/partTypes";
import { formatStockNumber } from "@bielora/core/stock/stockNumber";
import { type Vehicle, VEHICLES } from "@bielora/core/vehicles/vehicle";
import { addHours, addMinutes, min, subHours } from "date-fns";
import { range, sortBy } from "es-toolkit";

import type { DemoYard } from "./demoYard";
import { insertParts } from "./records/parts";
import {
  COMBUSTION_PARTS,
  COMMON_PARTS,
  DEFAULT_OE_REFERENCE_PATTERN,
  IAM_REFERENCE_PATTERNS,
  OE_REFERENCE_PATTERNS,
  type SamplePart,
} from "./sampleParts";
import { SAMPLE_ARTICLES, type SampleArticle } from "../fakes/sampleArticles";

const PART_COUNTS = { full: { used: 276, purchased: 24 }, small: { used: 14, purchased: 4 } };
const LETTERS = "ABCDEFGHJKLMN";

/** Returns an integer below `limit` that depends only on `key`, so every run seeds the same yard. */
function hashToInteger(key: string, limit: number): number {
  return createHash("sha256").update(key).digest().readUInt32BE() % limit;
}

function pickItem<T>(key: string, items: readonly T[]): T {
  return items[hashToInteger(key, items.length)] as T;
}

function fillPattern(key: string, pattern: string): string {
  return pattern.replace(/[#@]/g, (placeholder, offset) =>
    pickItem(`${key}/${pattern}/${offset}`, [...(placeholder === "#" ? "0123456789" : LETTERS)]),
  );
}

type SeededPart = Partial<Part> & Pick<Part, "priceCents" | "createdAt">;

/** Parts with a sample article make the catalogue lookup find something. */
function findArticle(partType: string, { model }: Vehicle): SampleArticle | undefined {
  return SAMPLE_ARTICLES.find(
    (article) => article.partType === partType && article.model === model,
  );
}

/** The fields that follow from the part type and the vehicle that it fits. */
function describeSample(
  [partType, priceEuros, weightKg, brand]: SamplePart,
  vehicle: Vehicle,
  language: Language,
): Omit<SeededPart, "createdAt"> {
  const key = `${vehicle.make}/${vehicle.model}/${vehicle.year}/${partType}`;
  const { group, sides } = findPartType(partType) as PartType;
  const side = sides.length > 0 ? pickItem(`${key}/side`, sides) : null;
  const oePattern = OE_REFERENCE_PATTERNS.find(([make]) => make.test(vehicle.make))?.[1];
  const aisle = LETTERS[PART_GROUPS.indexOf(group)];
  return {
    title: buildPartTitle({ partType, side }, vehicle, language),
    partType,
    side,
    brand: brand ?? vehicle.make,
    oeRef:
      findArticle(partType, vehicle)?.oeRef ??
      fillPattern(key, oePattern ?? DEFAULT_OE_REFERENCE_PATTERN),
    iamRefs: brand ? [fillPattern(key, IAM_REFERENCE_PATTERNS[brand])] : [],
    location: `${aisle}-0${1 + hashToInteger(`${key}/rack`, 2)}-${1 + hashToInteger(`${key}/shelf`, 3)}`,
    priceCents: Math.round((priceEuros * (75 + hashToInteger(`${key}/price`, 60))) / 100) * 100,
    weightGrams: Math.round(weightKg * 1000),
  };
}

function buildUsedParts(
  donor: Vehicle,
  count: number,
  language: Language,
  now: Date,
): SeededPart[] {
  const samples = donor.fuel === "electric" ? COMMON_PARTS : [...COMBUSTION_PARTS, ...COMMON_PARTS];
  const hoursAfterEntry = 24 * (3 + hashToInteger(donor.vin, 5)) + 9;
  const startedAt = min([addHours(donor.entryDate, hoursAfterEntry), subHours(now, 8)]);
  return sortBy(samples, [
    ([partType]) => (findArticle(partType, donor) ? 0 : 1),
    ([partType]) => hashToInteger(`${donor.vin}/${partType}`, 1000),
  ])
    .slice(0, count)
    .map((sample, index) => {
      const key = `${donor.vin}/${index}`;
      const fields = describeSample(sample, donor, language);
      const isUnpriced = hashToInteger(`${key}/unpriced`, 25) === 0;
      return {
        ...fields,
        vehicleId: donor.id,
        grade: pickItem(key, ["A", "B", "B", "B", "C"] as const),
        quantity: fields.partType === "injector" || fields.partType === "alloyWheel" ? 4 : 1,
        priceCents: isUnpriced ? 0 : fields.priceCents,
        createdAt: addMinutes(startedAt, 12 * index),
      };
    });
}

/** New and remanufactured stock for the models that the yard handles. */
function buildPurchasedParts(
  vehicles: Vehicle[],
  count: number,
  language: Language,
  now: Date,
): SeededPart[] {
  const brandedSamples = [...COMBUSTION_PARTS, ...COMMON_PARTS].filter(([, , , brand]) => brand);
  const combustionVehicles = vehicles.filter(({ fuel }) => fuel !== "electric");
  return range(count).map((index) => {
    const sample = brandedSamples[index % brandedSamples.length] as SamplePart;
    const fields = describeSample(sample, pickItem(`fits/${index}`, combustionVehicles), language);
    return {
      ...fields,
      condition: COMBUSTION_PARTS.includes(sample) ? "reman" : "new",
      quantity: 2 + hashToInteger(`quantity/${index}`, 7),
      priceCents: 2 * fields.priceCents - 10,
      costCents: Math.round(1.2 * fields.priceCents),
      createdAt: subHours(now, 24 * (30 + hashToInteger(`age/${index}`, 330))),
    };
  });
}

export async function seedStock(yard: DemoYard): Promise<void> {
  const language = getCompanyLanguage(yard.company);
  const now = yard.getNow();
  const counts = PART_COUNTS[yard.size];
  const snapshot = await getCollection(yard, VEHICLES).orderBy("vin").get();
  const vehicles = snapshot.docs.map((document) => document.data());
  const donors = vehicles.filter(({ state }) => state === "dismantling" || state === "closed");
  const countPerDonor = Math.ceil(counts.used / donors.length);
  const parts = [
    ...donors.flatMap((donor) => buildUsedParts(donor, countPerDonor, language, now)),
    ...buildPurchasedParts(vehicles, counts.purchased, language, now),
  ];
  await insertParts(
    { ...yard, actorId: yard.operator.userId },
    sortBy(parts, ["createdAt"]).map((part, index) => ({
      ...part,
      sku: formatStockNumber({ prefix: "AA", counter: index + 1 }),
    })),
  );
}
