import type { DependenciesProvider } from "../dependencies";
import type { ScheduledTask } from "./scheduledTask";

export const PHOTO_TASKS: ScheduledTask[] = [];

export function createPhotoFunctions(
  _getDependencies: DependenciesProvider,
): Record<string, unknown> {
  return {};
}
