import { isOrphaned } from "@bielora/core/offline/commandDependencies";
import type { QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { isReplicated } from "@bielora/core/offline/replicatedCollections";
import { getCommandReads } from "@bielora/core/offline/runCommand";
import { type Part, PARTS } from "@bielora/core/stock/part";
import { getVehicleName, type Vehicle } from "@bielora/core/vehicles/vehicle";

import { useLocalRecord } from "../../../hooks/useReplica";
import { useOfflineStore } from "../../../store/offlineState";

interface CommandSubject {
  name: string | undefined;
  /** The command can succeed only while its record is `available`. */
  status: "available" | "deleted" | "neverCreated";
}

function getRecordName(record: Part | Vehicle): string {
  return "sku" in record
    ? `${record.title} · ${record.sku}`
    : `${getVehicleName(record)} · ${record.plate}`;
}

/** The part or vehicle that `command` creates, or else the first one that it reads. */
export function useCommandSubject(command: QueuedCommand): CommandSubject {
  const read = getCommandReads(command).find(({ collection }) => isReplicated(collection.name));
  const localRecord = useLocalRecord<Part | Vehicle>(read?.collection ?? PARTS, read?.id);
  const serverRecord = useOfflineStore(
    ({ database }) => read && database?.view.getServerRecord(read.collection.name, read.id),
  );
  // The stored record with this id, if any, is a different part.
  if (isOrphaned(command)) return { name: undefined, status: "neverCreated" };
  const creation = command.writes.find(
    (write) => write.type === "set" && isReplicated(write.collectionName),
  );
  const record = (creation?.fields as Part | Vehicle | undefined) ?? localRecord;
  if (record) return { name: getRecordName(record), status: "available" };
  // A record that is in the replica but not in the local view is deleted.
  if (serverRecord)
    return { name: getRecordName(serverRecord as Part | Vehicle), status: "deleted" };
  // The replica is partial.
  return { name: undefined, status: "available" };
}
