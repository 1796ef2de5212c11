import { z } from "zod";

import { type CompanyRecord, defineCollection } from "../common/collection";
import {
  amountCentsSchema,
  createTextSchema,
  documentIdSchema,
  withErrorCode,
} from "../common/validation";

export const PART_CONDITIONS = ["used", "new", "reman"] as const;
export type PartCondition = (typeof PART_CONDITIONS)[number];

export const PART_SIDES = [
  "left",
  "right",
  "front",
  "rear",
  "frontLeft",
  "frontRight",
  "rearLeft",
  "rearRight",
] as const;
export type PartSide = (typeof PART_SIDES)[number];

export const PART_GRADES = ["A", "B", "C"] as const;
export type PartGrade = (typeof PART_GRADES)[number];

export const skuSchema = createTextSchema(50).min(1);
export const MAX_QUANTITY = 1_000_000;
export const quantitySchema = z.int().min(0).max(MAX_QUANTITY);

/** The descriptive fields that a person edits; `Part.version` guards them. */
export const partFieldsSchema = z.object({
  title: createTextSchema(200).min(1),
  condition: z.enum(PART_CONDITIONS),
  oeRef: createTextSchema(60),
  iamRefs: z
    .array(createTextSchema(60).min(1).regex(/^.*$/, withErrorCode("invalid-characters")))
    .max(50),
  vehicleId: documentIdSchema.nullable(),
  location: createTextSchema(60),
  priceCents: amountCentsSchema,
  costCents: amountCentsSchema,
  notes: createTextSchema(2000),
  partType: createTextSchema(60).nullable(),
  side: z.enum(PART_SIDES).nullable(),
  grade: z.enum(PART_GRADES).nullable(),
  brand: createTextSchema(60),
  weightGrams: z.int().min(1).max(5_000_000).nullable(),
  /** True keeps the part off every sales channel. */
  isUnlisted: z.boolean(),
});
export type PartFields = z.infer<typeof partFieldsSchema>;

export const DEFAULT_PART_FIELDS: PartFields = {
  title: "",
  condition: "used",
  oeRef: "",
  iamRefs: [],
  vehicleId: null,
  location: "",
  priceCents: 0,
  costCents: 0,
  notes: "",
  partType: null,
  side: null,
  grade: null,
  brand: "",
  weightGrams: null,
  isUnlisted: false,
};

export interface Part extends CompanyRecord, PartFields {
  sku: string;
  quantity: number;
  reserved: number;
  /** Derived by `getReferenceKeys`, for `array-contains` queries. Write it with `oeRef` and `iamRefs`. */
  referenceKeys: string[];
  /** Photo ids; the first is the cover. */
  photos: string[];
  /** `deleted` marks a tombstone, kept so that replicas and API clients learn of the removal. */
  status: "active" | "archived" | "deleted";
  /** Id of the StockMove written with the latest change of `quantity` or `reserved`. */
  lastMoveId: string | null;
  createdAt: Date;
  updatedAt: Date;
  version: number;
}

export const PARTS = defineCollection<Part>("parts");

/** Derives the document id from a stock number, ignoring case and escaping unsafe characters. */
export function getPartId(sku: string): string {
  return sku
    .trim()
    .toUpperCase()
    .replace(
      /[^A-Z0-9-]/g,
      (character) => `~${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
    );
}

export function getAvailableQuantity(part: Pick<Part, "quantity" | "reserved">): number {
  return part.quantity - part.reserved;
}
