import type { DependenciesProvider } from "../dependencies";
import type { ScheduledTask } from "./scheduledTask";

export const REPORT_TASKS: ScheduledTask[] = [];

export function createReportFunctions(
  _getDependencies: DependenciesProvider,
): Record<string, unknown> {
  return {};
}
