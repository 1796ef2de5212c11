import { SCHEDULED_TASKS } from "@bielora/backend/api/schedules";
import { COMMAND_RECEIPTS } from "@bielora/core/offline/runCommand";
import { PARTS } from "@bielora/core/stock/part";
import { difference } from "es-toolkit";

import { auditYard } from "./audit/auditYard";
import type { Acknowledgement, ClientState } from "./audit/yardState";
import type { Device } from "./device";
import { clearFaults } from "./faults";
import type { SoakContext } from "./soakContext";

const MAX_SWEEP_COUNT = 4;

/** Longer than a job's lease and its longest retry delay. */
const SWEEP_INTERVAL_MS = 3_600_000;

/** An accepted command must have committed, unless the device lists it as "Not saved". */
function listCommandAcknowledgements(device: Device): Acknowledgement[] {
  const rejectedIds = device.getCommands("rejected").map((command) => command.id);
  const committedIds = difference(device.acceptedCommandIds, rejectedIds);
  return committedIds.map((id) => ({ collection: COMMAND_RECEIPTS, id }));
}

export function getClientState({ acknowledgements, devices }: SoakContext): ClientState {
  return {
    acknowledgements: [...acknowledgements, ...devices.flatMap(listCommandAcknowledgements)],
    replicas: devices.map((device) => device.database.view.getRecords(PARTS)),
  };
}

/**
 * Ends the faults and lets the product recover on its own: devices send their queues, and the
 * scheduled tasks run with an advanced clock until the audit passes or `MAX_SWEEP_COUNT` is reached.
 */
export async function waitForRecovery(context: SoakContext): Promise<void> {
  const { yard, devices, workerKiller } = context;
  await clearFaults(context);
  await Promise.all(devices.map((device) => device.waitUntilQueueIsSent()));
  for (let sweepNumber = 1; sweepNumber <= MAX_SWEEP_COUNT; sweepNumber++) {
    await workerKiller.waitUntilWorkersAreIdle();
    const getNow = () => new Date(Date.now() + sweepNumber * SWEEP_INTERVAL_MS);
    for (const task of SCHEDULED_TASKS) await task.run({ ...yard, getNow });
    await workerKiller.waitUntilWorkersAreIdle();
    if ((await auditYard(yard, getClientState(context))).length === 0) return;
  }
}
