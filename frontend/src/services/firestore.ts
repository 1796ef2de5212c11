import {
  type CollectionDefinition,
  type CompanyRecord,
  createRecordConverter,
  getCollectionPath,
  getCompanyPath,
} from "@bielora/core/common/collection";
import type { QuerySpec } from "@bielora/core/common/query";
import type { Company } from "@bielora/core/company/company";
import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  orderBy,
  type Query,
  query,
  where,
} from "firebase/firestore";

import { getServices } from "./services";

export function getCompanyReference(companyId: string): DocumentReference<Company> {
  return doc(getServices().firestore, getCompanyPath(companyId)).withConverter<Company>(
    createRecordConverter(),
  );
}

function getCollection<T extends CompanyRecord>(
  companyId: string,
  definition: CollectionDefinition<T>,
): CollectionReference<T> {
  return collection(
    getServices().firestore,
    getCollectionPath(companyId, definition),
  ).withConverter<T>(createRecordConverter(definition.sanitizeRecord));
}

export function getRecordReference<T extends CompanyRecord>(
  companyId: string,
  definition: CollectionDefinition<T>,
  id: string,
): DocumentReference<T> {
  return doc(getCollection(companyId, definition), id);
}

export function buildQuery<T extends CompanyRecord>(
  companyId: string,
  spec: QuerySpec<T>,
): Query<T> {
  const filters = (spec.where ?? []).map((filter) => where(...filter));
  const ordering = spec.orderBy ? [orderBy(...spec.orderBy)] : [];
  return query(getCollection(companyId, spec.collection), ...filters, ...ordering);
}
