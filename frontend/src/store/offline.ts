import type { CollectionDefinition, CompanyRecord } from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";
import type { CommandInput, CommandRequest, CommandType } from "@bielora/core/offline/commands";
import type { LocalDatabase } from "@bielora/core/offline/localDatabase";
import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import type { PartFilters } from "@bielora/core/search/partSearch";
import type { SearchResult } from "@bielora/core/search/searchIndex";
import type { Part } from "@bielora/core/stock/part";

import { selectIsOnline, useConnectivityStore } from "./connectivity";
import { useOfflineStore } from "./offlineState";
import { toDomainError } from "../services/errors";

function requireDatabase(): LocalDatabase {
  const { database } = useOfflineStore.getState();
  if (!database) throw new Error("The offline database is used outside OfflineBoundary");
  return database;
}

interface SubmitOptions {
  /** The id of the rejected command that this submission corrects. It leaves "Not saved". */
  replaces?: string;
}

/**
 * Checks an edit against the device's data and queues it. Resolves once it is stored, without
 * waiting for the server. Rejects with the `DomainError` of a failed check.
 */
export function submitCommand<Type extends CommandType>(
  type: Type,
  input: CommandInput<Type>,
  options: SubmitOptions = {},
): Promise<void> {
  return requireDatabase().submitCommands([{ type, input }], options.replaces);
}

/** Queues all `requests` or none. The server then accepts or rejects each on its own. */
export function submitCommands(
  requests: CommandRequest[],
  options: SubmitOptions = {},
): Promise<void> {
  return requireDatabase().submitCommands(requests, options.replaces);
}

/** Queues a rejected command again, unchanged. */
export function retryCommand({ id, type, input }: QueuedCommand): Promise<void> {
  return requireDatabase().submitCommands([{ type, input }], id);
}

export function discardCommands(rejectedIds: string[]): Promise<void> {
  return requireDatabase().discardCommands(rejectedIds);
}

/** Runs `write`, which changes many records on the server, and then downloads them. */
export function runBulkWrite<T>(write: () => Promise<T>): Promise<T> {
  return requireDatabase().runBulkWrite(write);
}

/** Returns a part, vehicle or customer from the device, with pending commands applied. */
export function getLocalRecord<T extends CompanyRecord>(
  collection: CollectionDefinition<T>,
  id: string,
): T | null {
  return requireDatabase().view.getRecord(collection, id);
}

/**
 * Like `getLocalRecord`, but asks the server for a record that the device lacks. Rejects with
 * `connection-required` when the device is offline and its copy is partial.
 */
export async function findRecord<T extends CompanyRecord>(
  collection: CollectionDefinition<T>,
  id: string,
): Promise<T | null> {
  const database = requireDatabase();
  await database.waitUntilLoaded();
  const localRecord = database.view.getRecord(collection, id);
  if (localRecord) return localRecord;
  try {
    const isOnline = selectIsOnline(useConnectivityStore.getState());
    if (!isOnline) throw new DomainError("connection-required");
    return await database.fetchRecord(collection, id);
  } catch (thrown) {
    const error = toDomainError(thrown);
    const isComplete = database.getStatuses()[collection.name]?.isComplete;
    if (error.code === "connection-required" && isComplete) return null;
    throw error;
  }
}

export function searchParts(query: string, filters?: PartFilters): SearchResult<Part> {
  return useOfflineStore.getState().partSearch.search(query, filters);
}
