import { setTimeout as sleep } from "node:timers/promises";

import type { ScheduledTask } from "@bielora/backend/api/scheduledTask";
import { SCHEDULED_TASKS } from "@bielora/backend/api/schedules";
import type { Dependencies } from "@bielora/backend/dependencies";

/** One scheduled minute lasts this long locally, so that polling results appear promptly. */
const LOCAL_MINUTE_MS = 5000;

async function runRepeatedly(
  task: ScheduledTask,
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await task.run(dependencies).catch((error: Error) => {
      if (!signal.aborted) console.error(`Scheduled task ${task.name} failed: ${error.message}`);
    });
    await sleep(task.intervalMinutes * LOCAL_MINUTE_MS, undefined, { ref: false });
  }
}

/** Runs the scheduled tasks, which the Functions emulator never fires. Returns a stop function. */
export function startTicker(dependencies: Dependencies): () => void {
  const controller = new AbortController();
  for (const task of SCHEDULED_TASKS) void runRepeatedly(task, dependencies, controller.signal);
  return () => controller.abort();
}
