import { type CompanyScope, getCollection, readRequired } from "@bielora/backend/db/references";
import type { CollectionDefinition, CompanyRecord } from "@bielora/core/common/collection";
import { type Part, PARTS } from "@bielora/core/stock/part";

export async function listRecords<T extends CompanyRecord>(
  scope: CompanyScope,
  collection: CollectionDefinition<T>,
): Promise<T[]> {
  return (await getCollection(scope, collection).get()).docs.map((document) => document.data());
}

export function readPart(scope: CompanyScope, { id }: Pick<Part, "id">): Promise<Part> {
  return readRequired(getCollection(scope, PARTS).doc(id));
}
