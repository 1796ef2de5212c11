import type { z } from "zod";

import type { CollectionDefinition, CompanyRecord } from "../common/collection";

export interface RecordRead {
  collection: { name: string };
  id: string;
  /** The `version` that the user saw. If the record has another, `version-conflict` is thrown. */
  expectedVersion?: number;
}

export interface RecordWrite {
  type: "set" | "update" | "delete";
  collectionName: string;
  id: string;
  fields: Record<string, unknown>;
}

/**
 * On the device, parts and vehicles are read from the replica. A record of any other collection
 * reads as absent there unless a pending command wrote it, so never require such a record.
 */
export interface CommandContext {
  /** The same in every run of a command. Ids of new moves and entries derive from it. */
  commandId: string;
  companyId: string;
  userId: string;
  /** The device's time when the user saved. */
  submittedAt: Date;
  /** A top-level field set to this very object is stored as the server timestamp. */
  serverTime: Date;
  /** Returns a record listed by `getReads`, or null if it does not exist. */
  findRecord<T extends CompanyRecord>(collection: CollectionDefinition<T>, id: string): T | null;
  /** Like `findRecord`, but throws `not-found`. */
  requireRecord<T extends CompanyRecord>(collection: CollectionDefinition<T>, id: string): T;
}

/**
 * An edit that can be queued. It runs on the device when submitted, which checks it and predicts
 * its writes for the overlay, and again in the Firestore transaction that replays it.
 */
export interface CommandDefinition<Input> {
  /** The parsed input is stored as JSON and parsed again on replay, so it cannot hold a `Date`. */
  input: z.ZodType<Input>;
  getReads(input: Input): RecordRead[];
  /** Must be pure. Throws a `DomainError` to reject the command. */
  getWrites(input: Input, context: CommandContext): RecordWrite[];
}

export function defineCommand<Input>(
  definition: CommandDefinition<Input>,
): CommandDefinition<Input> {
  return definition;
}

type StoredFields<T> = Omit<T, keyof CompanyRecord>;

/** Creates or replaces a record. `companyId` is added. */
export function setRecord<T extends CompanyRecord>(
  collection: CollectionDefinition<T>,
  id: string,
  fields: NoInfer<StoredFields<T>>,
): RecordWrite {
  return { type: "set", collectionName: collection.name, id, fields };
}

/** Replaces top-level fields of a record listed by `getReads`. Parts and vehicles get `updatedAt`. */
export function updateRecord<T extends CompanyRecord>(
  collection: CollectionDefinition<T>,
  id: string,
  fields: NoInfer<Partial<StoredFields<T>>>,
): RecordWrite {
  return { type: "update", collectionName: collection.name, id, fields };
}

export function deleteRecord(collection: { name: string }, id: string): RecordWrite {
  return { type: "delete", collectionName: collection.name, id, fields: {} };
}
