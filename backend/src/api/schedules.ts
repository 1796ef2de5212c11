import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import type { DependenciesProvider } from "../dependencies";
import { CHANNEL_TASKS } from "./channelFunctions";
import { INVOICE_TASKS } from "./invoiceFunctions";
import { PHOTO_TASKS } from "./photoFunctions";
import { listSchedulerJobs, type ScheduledTask } from "./scheduledTask";
import { STOREFRONT_TASKS } from "./storefrontFunctions";
import { WASTE_TASKS } from "./wasteFunctions";
import { rebuildStoredPages } from "../domains/offline/rebuildStoredPages";

export const SCHEDULED_TASKS: ScheduledTask[] = [
  ...CHANNEL_TASKS,
  ...INVOICE_TASKS,
  ...PHOTO_TASKS,
  ...STOREFRONT_TASKS,
  ...WASTE_TASKS,
  { name: "rebuildStoredPages", intervalMinutes: 60, run: rebuildStoredPages },
];

export function createSchedules(
  getDependencies: DependenciesProvider,
): Record<string, ScheduleFunction> {
  return Object.fromEntries(
    SCHEDULED_TASKS.flatMap((task) =>
      listSchedulerJobs(task).map(({ name, schedule }) => [
        name,
        onSchedule({ schedule, timeoutSeconds: 540 }, () => task.run(getDependencies())),
      ]),
    ),
  );
}
