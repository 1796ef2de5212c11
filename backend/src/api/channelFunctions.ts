import type { DependenciesProvider } from "../dependencies";
import type { ScheduledTask } from "./scheduledTask";

export const CHANNEL_TASKS: ScheduledTask[] = [];

export function createChannelFunctions(
  _getDependencies: DependenciesProvider,
): Record<string, unknown> {
  return {};
}
