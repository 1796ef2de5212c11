import { SYSTEM_ACTOR_ID } from "@bielora/core/stock/stockMove";
import { onDocumentCreated } from "firebase-functions/firestore";

import type { DependenciesProvider } from "../dependencies";
import type { ScheduledTask } from "./scheduledTask";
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
        processRegisterTask(
          { ...getDependencies(), companyId, actorId: SYSTEM_ACTOR_ID },
          vehicleId,
        ),
    ),
  };
}
