import type { CollectionDefinition, CompanyRecord } from "./collection";

type QueryOperator = "==" | "!=" | "<" | "<=" | ">" | ">=" | "in" | "array-contains";

/** A query over one company's collection, as plain data so that it can serve as a cache key. */
export interface QuerySpec<T extends CompanyRecord> {
  collection: CollectionDefinition<T>;
  where?: [field: NoInfer<keyof T & string>, operator: QueryOperator, value: unknown][];
  orderBy?: [field: NoInfer<keyof T & string>, direction: "asc" | "desc"];
}
