import { range } from "es-toolkit";

import type { Dependencies } from "../dependencies";

/** Periodic work. Production runs it through Cloud Scheduler; the emulator cannot, so `dev/` ticks it. */
export interface ScheduledTask {
  /** Deployed function name. */
  name: string;
  intervalMinutes: number;
  /**
   * Deploys this many jobs that run in rotation, because Cloud Scheduler starts no run of a job
   * until its previous run ends. `jobCount * intervalMinutes` must divide 60.
   */
  jobCount?: number;
  run(dependencies: Dependencies): Promise<void>;
}

/** Returns the function name and the schedule of each Cloud Scheduler job of a task. */
export function listSchedulerJobs({
  name,
  intervalMinutes,
  jobCount,
}: ScheduledTask): { name: string; schedule: string }[] {
  if (!jobCount) return [{ name, schedule: `every ${intervalMinutes} minutes` }];
  return range(jobCount).map((index) => {
    const minutes = range(index * intervalMinutes, 60, jobCount * intervalMinutes);
    return { name: `${name}${index}`, schedule: `${minutes.join(",")} * * * *` };
  });
}
