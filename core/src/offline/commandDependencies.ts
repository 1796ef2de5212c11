import { getRecordKey, type QueuedCommand } from "./queuedCommand";
import { isReplicated } from "./replicatedCollections";
import { getCommandReads } from "./runCommand";
import { DomainError, type ErrorDetails } from "../common/errors";
import { PARTS } from "../stock/part";

const EARLIER_EDIT_REJECTED: ErrorDetails = { code: "earlier-edit-rejected", params: {} };

function rejectCommand(command: QueuedCommand, error: ErrorDetails): QueuedCommand {
  return { ...command, status: "rejected", error };
}

/** Returns the stock numbers of the parts that `commands` create, by part id. */
function getCreatedSkus(commands: readonly QueuedCommand[]): Map<string, string> {
  const creations = commands
    .flatMap((command) => command.writes)
    .filter((write) => write.type === "set" && write.collectionName === PARTS.name);
  return new Map(creations.map(({ id, fields }) => [id, String(fields.sku)]));
}

/** Returns the stock number in `skuByPartId` of the existing part that `command` edits, if any. */
function findEditedSku(
  command: QueuedCommand,
  skuByPartId: Map<string, string>,
): string | undefined {
  const edit = command.writes.find(
    (write) => write.type === "update" && write.collectionName === PARTS.name,
  );
  return edit && skuByPartId.get(edit.id);
}

/**
 * Returns the pending commands that rely, directly or through each other, on a record or a version
 * that `rejected` would have written. A colleague's write may have that same id or version, so the
 * server cannot tell.
 */
function findDependents(
  commands: readonly QueuedCommand[],
  rejected: QueuedCommand,
): QueuedCommand[] {
  const createdKeys = new Set<string>();
  const versionedKeys = new Set<string>();

  function addWrites({ writes }: QueuedCommand): void {
    for (const { type, collectionName, id, fields } of writes) {
      const key = getRecordKey(collectionName, id);
      if (type === "set" && isReplicated(collectionName)) createdKeys.add(key);
      if ("version" in fields) versionedKeys.add(key);
    }
  }

  function readsRejectedWrite(command: QueuedCommand): boolean {
    return getCommandReads(command).some(({ collection, id, expectedVersion }) => {
      const key = getRecordKey(collection.name, id);
      return createdKeys.has(key) || (expectedVersion !== undefined && versionedKeys.has(key));
    });
  }

  addWrites(rejected);
  const dependents: QueuedCommand[] = [];
  for (const command of commands) {
    if (command.status !== "pending" || !readsRejectedWrite(command)) continue;
    dependents.push(command);
    addWrites(command);
  }
  return dependents;
}

/** Returns the commands that fail together with `rejected`, each with its error. */
export function rejectDependents(
  commands: readonly QueuedCommand[],
  rejected: QueuedCommand,
): QueuedCommand[] {
  const uncommitted = commands.filter(
    ({ id, status }) => status !== "committed" && id !== rejected.id,
  );
  const dependents = new Set(findDependents(uncommitted, rejected));
  const rejectedSkus = getCreatedSkus([rejected, ...dependents]);
  return uncommitted.flatMap((command) => {
    const sku = findEditedSku(command, rejectedSkus);
    if (sku) return [rejectCommand(command, { code: "part-not-created", params: { sku } })];
    return dependents.has(command) ? [rejectCommand(command, EARLIER_EDIT_REJECTED)] : [];
  });
}

/**
 * Whether `command` edits a part whose creation was rejected. A part's id derives from its stock
 * number, so sending the command could change another device's part.
 */
export function isOrphaned(command: QueuedCommand): boolean {
  return command.status === "rejected" && command.error.code === "part-not-created";
}

/** Throws `part-not-created` if `submitted` would repeat an orphaned command or add a new one. */
export function assertPartsCreated(
  commands: readonly QueuedCommand[],
  submitted: QueuedCommand[],
  replaced: QueuedCommand | undefined,
): void {
  if (replaced?.status === "rejected" && isOrphaned(replaced)) {
    throw new DomainError("part-not-created", replaced.error.params);
  }
  const rejectedSkus = getCreatedSkus(commands.filter(({ status }) => status === "rejected"));
  for (const command of submitted) {
    const sku = findEditedSku(command, rejectedSkus);
    if (sku) throw new DomainError("part-not-created", { sku });
  }
}

/** Returns the orphaned commands whose part `resubmitted` creates again, with Retry allowed. */
export function unblockDependents(
  commands: readonly QueuedCommand[],
  resubmitted: QueuedCommand[],
): QueuedCommand[] {
  const createdSkus = getCreatedSkus(resubmitted);
  return commands
    .filter((command) => isOrphaned(command) && findEditedSku(command, createdSkus))
    .map((command) => rejectCommand(command, EARLIER_EDIT_REJECTED));
}
