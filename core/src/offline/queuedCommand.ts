import type { RecordWrite } from "./command";
import type { CommandType } from "./commands";
import type { ErrorDetails } from "../common/errors";

/** Whose data a replica or a queue holds. */
export interface DeviceScope {
  userId: string;
  companyId: string;
}

export interface SubmittedCommand {
  id: string;
  type: CommandType;
  input: unknown;
  submittedAt: Date;
}

export type CommandResult =
  | {
      status: "committed";
      writes: RecordWrite[];
      /** A written record includes the commit once its `updatedAt` has reached this time. */
      minUpdatedAtMs: number;
    }
  | { status: "rejected"; error: ErrorDetails };

/**
 * A `committed` command stays in the overlay until the replica has received its writes. A
 * `rejected` one is listed under "Not saved" until the user replaces or discards it.
 */
export type QueuedCommand = SubmittedCommand & {
  /** The replay order. */
  sequence: number;
  /** Predicted on the device, until the commit replaces them. */
  writes: RecordWrite[];
} & ({ status: "pending" } | CommandResult);

export function getRecordKey(collectionName: string, id: string): string {
  return `${collectionName}/${id}`;
}

/** Returns the ids in every `photos` field that the command writes. */
export function getCommandPhotoIds({ writes }: QueuedCommand): string[] {
  return writes.flatMap((write) => (write.fields.photos as string[] | undefined) ?? []);
}
