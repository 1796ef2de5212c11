import { isEqual, sortBy, uniqBy } from "es-toolkit";

import type indexFile from "../../../firestore.indexes.json";

type IndexFile = typeof indexFile;

/** The parts of a query that determine which index it needs. A `QuerySpec` is one. */
export interface QueryShape {
  collection: { name: string };
  isCollectionGroup?: boolean;
  where?: [field: string, operator: string, value?: unknown][];
  orderBy?: [field: string, direction: string];
  summedFields?: string[];
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

const EQUALITY_OPERATORS = ["==", "in"];
const ARRAY_OPERATORS = ["array-contains", "array-contains-any"];
const RANGE_OPERATORS = ["<", "<=", ">", ">=", "!=", "not-in"];

function getQueryScope(query: QueryShape): string {
  return query.isCollectionGroup ? "COLLECTION_GROUP" : "COLLECTION";
}

function getFilteredFields({ where = [] }: QueryShape, operators: string[]): string[] {
  return where.filter(([, operator]) => operators.includes(operator)).map(([field]) => field);
}

function toOrderedField(fieldPath: string, direction = "asc"): IndexField {
  return { fieldPath, order: direction === "asc" ? "ASCENDING" : "DESCENDING" };
}

/** The leading fields of the query's index, which may be in any order. */
function getEqualityFields(query: QueryShape): IndexField[] {
  return [
    ...getFilteredFields(query, EQUALITY_OPERATORS).map((field) => toOrderedField(field)),
    ...getFilteredFields(query, ARRAY_OPERATORS).map((fieldPath) => ({
      fieldPath,
      arrayConfig: "CONTAINS",
    })),
  ];
}

/** The trailing fields of the query's index, in order. */
function getSortFields(query: QueryShape): IndexField[] {
  const { orderBy, summedFields = [] } = query;
  const explicitFields = orderBy ? [toOrderedField(...orderBy)] : [];
  const implicitFields = [
    ...getFilteredFields(query, RANGE_OPERATORS).toSorted(),
    ...summedFields.toSorted(),
  ].map((field) => toOrderedField(field));
  return uniqBy([...explicitFields, ...implicitFields], (field) => field.fieldPath);
}

export function hasCompositeIndex({ indexes }: IndexFile, query: QueryShape): boolean {
  const equalityFields = sortBy(getEqualityFields(query), ["fieldPath"]);
  return indexes.some(
    ({ collectionGroup, queryScope, fields }) =>
      collectionGroup === query.collection.name &&
      queryScope === getQueryScope(query) &&
      isEqual(sortBy(fields.slice(0, equalityFields.length), ["fieldPath"]), equalityFields) &&
      isEqual(fields.slice(equalityFields.length), getSortFields(query)),
  );
}

/** A field inherits the override of its map, then of `*`. With none, it has collection scope only. */
function hasSingleFieldIndex(
  { fieldOverrides }: IndexFile,
  query: QueryShape,
  { fieldPath, ...mode }: IndexField,
): boolean {
  const overrides = fieldOverrides.filter(
    (entry) => entry.collectionGroup === query.collection.name,
  );
  const findOverride = (path: string) => overrides.find((entry) => entry.fieldPath === path);
  const override =
    findOverride(fieldPath) ?? findOverride(fieldPath.split(".")[0]) ?? findOverride("*");
  if (!override) return !query.isCollectionGroup;
  return override.indexes.some((index) =>
    isEqual(index, { ...mode, queryScope: getQueryScope(query) }),
  );
}

/** Applies Firestore's index requirements, which the emulator does not enforce. */
export function hasIndex(file: IndexFile, query: QueryShape): boolean {
  if (hasCompositeIndex(file, query)) return true;
  const sortFields = getSortFields(query);
  const fields = [...getEqualityFields(query), ...sortFields];
  // Firestore merges single-field indexes only for equality filters.
  const needsCompositeIndex = sortFields.length > 0 && fields.length > 1;
  return !needsCompositeIndex && fields.every((field) => hasSingleFieldIndex(file, query, field));
}
