import { onDocumentCreated } from "firebase-functions/firestore";

import type { ScheduledTask } from "./scheduledTask";
import { createSystemContext } from "../auth/systemContext";
import type { DependenciesProvider } from "../dependencies";
import { processRegisterTask, sweepRegisterTasks } from "../domains/waste/registerTasks";

export const WASTE_TASKS: ScheduledTask[] = [
  { name: "sweepRegisterTasks", intervalMinutes: 15, run: sweepRegisterTasks },
];

export function createWasteFunctions(
  getDependencies: DependenciesProvider,
): Record<string, unknown> {
  return {
    onRegisterTaskCreated: onDocumentCreated(
      "companies/{companyId}/registerTasks/{vehicleId}",
      ({ params: { companyId, vehicleId } }) =>
        processRegisterTask(createSystemContext(getDependencies(), companyId), vehicleId),
    ),
  };
}
