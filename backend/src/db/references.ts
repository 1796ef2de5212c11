import {
  type CollectionDefinition,
  type CompanyRecord,
  createRecordConverter,
  getCollectionPath,
} from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";
import type { Company } from "@bielora/core/company/company";
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from "firebase-admin/firestore";

export interface CompanyScope {
  firestore: Firestore;
  companyId: string;
}

export function getRootCollection<T extends { id: string }>(
  firestore: Firestore,
  name: string,
): CollectionReference<T> {
  return firestore.collection(name).withConverter<T>(createRecordConverter());
}

export function getCompanyReference(scope: CompanyScope): DocumentReference<Company> {
  return getRootCollection<Company>(scope.firestore, "companies").doc(scope.companyId);
}

export function getCollection<T extends CompanyRecord>(
  scope: CompanyScope,
  collection: CollectionDefinition<T>,
): CollectionReference<T> {
  return scope.firestore
    .collection(getCollectionPath(scope.companyId, collection))
    .withConverter<T>(createRecordConverter(collection.sanitizeRecord));
}

/** Reads a document, inside `transaction` if given. Throws `not-found` if it does not exist. */
export async function readRequired<T>(
  reference: DocumentReference<T>,
  transaction?: Transaction,
): Promise<T> {
  const record = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!record) throw new DomainError("not-found");
  return record;
}
