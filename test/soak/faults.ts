import type { SoakContext } from "./soakContext";
import type { Random } from "../support/random";

const KILLED_FUNCTION_NAMES = [
  "orders",
  "invoices",
  "api",
  "webhook",
  "syncPart",
  "onRegisterTaskCreated",
];
const MAX_KILL_DELAY_MS = 150;
const OFFLINE_DEVICE_COUNT = 2;

function scheduleWorkerKill({ workerKiller }: SoakContext, random: Random): void {
  const delayMs = random.nextInt(0, MAX_KILL_DELAY_MS);
  workerKiller.scheduleKill(random.pickItem(KILLED_FUNCTION_NAMES), delayMs);
}

/** Ends the current outage, and starts one on `failingAccountId` unless that is null. */
async function setChannelOutage(context: SoakContext, failingAccountId: string | null) {
  for (const { accountId } of context.channels) {
    const hasOutage = accountId === failingAccountId;
    await context.marketplace.accounts.doc(accountId).update({ hasOutage });
  }
}

async function changeChannelOutage(context: SoakContext, random: Random): Promise<void> {
  const accountId = random.pickItem([null, ...context.channels.map(({ accountId }) => accountId)]);
  if (accountId) context.counters.increment("faults", "channel outages");
  await setChannelOutage(context, accountId);
}

async function changeOfflineDevices({ devices, counters }: SoakContext, random: Random) {
  const offline = Array.from({ length: OFFLINE_DEVICE_COUNT }, () => random.pickItem(devices));
  counters.increment("faults", "offline periods");
  await Promise.all(devices.map((device) => device.setOnline(!offline.includes(device))));
}

function restartDevice({ devices, counters }: SoakContext, random: Random): Promise<void> {
  counters.increment("faults", "app restarts");
  return random.pickItem(devices).restartApp();
}

const FAULTS = [scheduleWorkerKill, changeChannelOutage, changeOfflineDevices, restartDevice];

export async function injectFault(context: SoakContext, random: Random): Promise<void> {
  await random.pickItem(FAULTS)(context, random);
}

export async function clearFaults(context: SoakContext): Promise<void> {
  context.workerKiller.cancelScheduledKills();
  await setChannelOutage(context, null);
  await Promise.all(context.devices.map((device) => device.setOnline(true)));
}
