import { addDays } from "date-fns/addDays";

import {
  type CommandContext,
  type CommandDefinition,
  type RecordRead,
  type RecordWrite,
  setRecord,
} from "./command";
import { COMMANDS } from "./commands";
import {
  type CommandResult,
  type DeviceScope,
  getRecordKey,
  type SubmittedCommand,
} from "./queuedCommand";
import { isReplicated, type ReplicatedRecord } from "./replicatedCollections";
import {
  type CollectionDefinition,
  type CompanyRecord,
  defineCollection,
} from "../common/collection";
import { DomainError, getErrorDetails } from "../common/errors";
import { parseInput } from "../common/validation";

/** Written in a command's own transaction, under its id, so that a replay does not repeat it. */
interface CommandReceipt extends CompanyRecord {
  by: string;
  committedAt: Date;
  expiresAt: Date;
}

export const COMMAND_RECEIPTS = defineCollection<CommandReceipt>("commandReceipts");

const RECEIPT_LIFETIME_DAYS = 400;

function getDefinition({ type }: SubmittedCommand): CommandDefinition<unknown> {
  return COMMANDS[type];
}

/** Returns the normalized input, or throws `invalid-input`. */
export function parseCommandInput(command: SubmittedCommand): unknown {
  return parseInput(getDefinition(command).input, command.input);
}

/** `command.input` must have been parsed, as that of every queued command has. */
export function getCommandReads(command: SubmittedCommand): RecordRead[] {
  return getDefinition(command).getReads(command.input);
}

/** `records` holds the result of each of `getCommandReads(command)`, in the same order. */
export function getCommandWrites(
  command: SubmittedCommand,
  scope: DeviceScope,
  records: (CompanyRecord | null)[],
  serverTime: Date,
): RecordWrite[] {
  const recordByKey = new Map<string, CompanyRecord | null>();
  getCommandReads(command).forEach(({ collection, id, expectedVersion }, index) => {
    const record: (CompanyRecord & { version?: number }) | null = records[index] ?? null;
    if (record && expectedVersion !== undefined && record.version !== expectedVersion) {
      throw new DomainError("version-conflict");
    }
    recordByKey.set(getRecordKey(collection.name, id), record);
  });

  function findRecord<T extends CompanyRecord>(
    collection: CollectionDefinition<T>,
    id: string,
  ): T | null {
    const key = getRecordKey(collection.name, id);
    if (!recordByKey.has(key)) throw new Error(`getReads of ${command.type} does not list ${key}`);
    return recordByKey.get(key) as T | null;
  }

  const context: CommandContext = {
    ...scope,
    commandId: command.id,
    submittedAt: command.submittedAt,
    serverTime,
    findRecord,
    requireRecord(collection, id) {
      const record = findRecord(collection, id);
      if (!record) throw new DomainError("not-found");
      return record;
    },
  };
  const writes = getDefinition(command).getWrites(parseCommandInput(command), context);
  return writes.map((write) => ({
    ...write,
    fields: {
      ...write.fields,
      ...(write.type === "set" && { companyId: scope.companyId }),
      ...(isReplicated(write.collectionName) && { updatedAt: serverTime }),
    },
  }));
}

interface CommandTransaction {
  /** `applyWrite` stores a field that holds this very object as the server timestamp. */
  serverTime: Date;
  readRecord(collectionName: string, id: string): Promise<CompanyRecord | null>;
  applyWrite(write: RecordWrite): void;
}

/** Applies `command` inside a server transaction, unless its receipt shows that it already ran. */
export async function replayCommand(
  command: SubmittedCommand & { writes: RecordWrite[] },
  scope: DeviceScope,
  { serverTime, readRecord, applyWrite }: CommandTransaction,
): Promise<CommandResult> {
  const reads = getCommandReads(command);
  const [receipt, ...records] = await Promise.all([
    readRecord(COMMAND_RECEIPTS.name, command.id) as Promise<CommandReceipt | null>,
    ...reads.map(({ collection, id }) => readRecord(collection.name, id)),
  ]);
  if (receipt) {
    const minUpdatedAtMs = receipt.committedAt.getTime();
    return { status: "committed", writes: command.writes, minUpdatedAtMs };
  }

  let writes: RecordWrite[];
  try {
    writes = getCommandWrites(command, scope, records, serverTime);
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    // Returned instead of thrown, so that the transaction still verifies the receipt's absence.
    return { status: "rejected", error: getErrorDetails(error) };
  }
  for (const write of writes) applyWrite(write);
  applyWrite(buildReceiptWrite(command.id, scope, serverTime));

  // The commit time is not reported, but it is later than that of every record read.
  const readTimes = records.map((record, index) =>
    record && isReplicated(reads[index]!.collection.name)
      ? (record as ReplicatedRecord).updatedAt.getTime()
      : 0,
  );
  return { status: "committed", writes, minUpdatedAtMs: Math.max(0, ...readTimes) + 1 };
}

function buildReceiptWrite(commandId: string, scope: DeviceScope, serverTime: Date): RecordWrite {
  const receipt = {
    companyId: scope.companyId,
    by: scope.userId,
    committedAt: serverTime,
    expiresAt: addDays(serverTime, RECEIPT_LIFETIME_DAYS),
  };
  return setRecord(COMMAND_RECEIPTS, commandId, receipt);
}
