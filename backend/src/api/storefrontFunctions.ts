import type { DependenciesProvider } from "../dependencies";
import type { ScheduledTask } from "./scheduledTask";

export const STOREFRONT_TASKS: ScheduledTask[] = [];

export function createStorefrontFunctions(
  _getDependencies: DependenciesProvider,
): Record<string, unknown> {
  return {};
}
