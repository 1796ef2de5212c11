import { isEqual, orderBy } from "es-toolkit";

import type { CompanyRecord } from "../common/collection";
import type { QuerySpec } from "../common/query";

type Operator = NonNullable<QuerySpec<CompanyRecord>["where"]>[number][1];

// The range operators also order strings and Dates; the casts only satisfy the compiler.
const OPERATORS: Record<Operator, (actual: unknown, operand: unknown) => boolean> = {
  "==": isEqual,
  "!=": (actual, operand) => !isEqual(actual, operand),
  "<": (actual, operand) => (actual as number) < (operand as number),
  "<=": (actual, operand) => (actual as number) <= (operand as number),
  ">": (actual, operand) => (actual as number) > (operand as number),
  ">=": (actual, operand) => (actual as number) >= (operand as number),
  in: (actual, operand) => (operand as unknown[]).includes(actual),
  "array-contains": (actual, operand) => (actual as unknown[]).includes(operand),
};

/** Filters and orders `records` in memory, as Firestore would for `spec`. */
export function applyQuery<T extends CompanyRecord>(spec: QuerySpec<T>, records: T[]): T[] {
  const matches = records.filter((record) =>
    (spec.where ?? []).every(([field, operator, operand]) =>
      OPERATORS[operator](record[field], operand),
    ),
  );
  return spec.orderBy ? orderBy(matches, [spec.orderBy[0]], [spec.orderBy[1]]) : matches;
}
