import type { DependenciesProvider } from "../dependencies";
import type { ScheduledTask } from "./scheduledTask";

export const WASTE_TASKS: ScheduledTask[] = [];

export function createWasteFunctions(
  _getDependencies: DependenciesProvider,
): Record<string, unknown> {
  return {};
}
