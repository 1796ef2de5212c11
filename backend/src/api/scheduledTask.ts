import type { Dependencies } from "../dependencies";

/** Periodic work. Production runs it through Cloud Scheduler; the emulator cannot, so `dev/` ticks it. */
export interface ScheduledTask {
  /** Deployed function name. */
  name: string;
  intervalMinutes: number;
  run(dependencies: Dependencies): Promise<void>;
}
