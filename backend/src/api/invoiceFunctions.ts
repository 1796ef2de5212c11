import type { DependenciesProvider } from "../dependencies";
import type { ScheduledTask } from "./scheduledTask";

export const INVOICE_TASKS: ScheduledTask[] = [];

export function createInvoiceFunctions(
  _getDependencies: DependenciesProvider,
): Record<string, unknown> {
  return {};
}
