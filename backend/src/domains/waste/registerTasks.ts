import { VEHICLES } from "@bielora/core/vehicles/vehicle";
import { REGISTER_TASKS, WASTE_REGISTER } from "@bielora/core/waste/register";
import { planVehicleChanges, type VehicleHistory } from "@bielora/core/waste/vehicleMovements";
import { WASTE_ENTRIES } from "@bielora/core/waste/wasteEntry";
import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { readRecords, runRegisterTransaction } from "./registerTransaction";
import type { CompanyContext } from "../../auth/context";
import { createSystemContext } from "../../auth/systemContext";
import { type CompanyScope, getCollection, readRequired } from "../../db/references";
import type { Dependencies } from "../../dependencies";

const SWEEP_PAGE_SIZE = 500;

/** Queues the register entries of a vehicle that the server writes in `transaction`. */
export function requestRegisterUpdate(
  context: CompanyContext,
  transaction: Transaction,
  vehicleId: string,
): void {
  transaction.set(getCollection(context, REGISTER_TASKS).doc(vehicleId), {
    id: vehicleId,
    companyId: context.companyId,
    requestedAt: FieldValue.serverTimestamp(),
    requestedBy: context.actorId,
  });
}

export async function readVehicleHistory(
  scope: CompanyScope,
  transaction: Transaction,
  vehicleId: string,
): Promise<VehicleHistory> {
  const [vehicle, wasteEntries, registerEntries] = await Promise.all([
    readRequired(getCollection(scope, VEHICLES).doc(vehicleId), transaction),
    readRecords(
      transaction,
      getCollection(scope, WASTE_ENTRIES).where("vehicleId", "==", vehicleId),
    ),
    readRecords(
      transaction,
      getCollection(scope, WASTE_REGISTER).where("vehicleId", "==", vehicleId),
    ),
  ]);
  return { vehicle, wasteEntries, registerEntries };
}

/** Brings the register up to date with one vehicle and deletes its task. Safe to repeat. */
export async function processRegisterTask(
  context: CompanyContext,
  vehicleId: string,
): Promise<void> {
  const taskReference = getCollection(context, REGISTER_TASKS).doc(vehicleId);
  await runRegisterTransaction(context, async ({ transaction, append }) => {
    const task = (await transaction.get(taskReference)).data();
    if (!task) return;
    const history = await readVehicleHistory(context, transaction, vehicleId);
    append(planVehicleChanges(history, task.requestedBy));
    transaction.delete(taskReference);
  });
}

/** Processes a company's waiting tasks, oldest first. */
export async function updateRegister(context: CompanyContext): Promise<void> {
  const tasks = await getCollection(context, REGISTER_TASKS).orderBy("requestedAt").get();
  for (const task of tasks.docs) await processRegisterTask(context, task.id);
}

/** Processes the tasks of all companies whose trigger failed. One failure does not stop the rest. */
export async function sweepRegisterTasks(dependencies: Dependencies): Promise<void> {
  const tasks = await dependencies.firestore
    .collectionGroup(REGISTER_TASKS.name)
    .limit(SWEEP_PAGE_SIZE)
    .get();
  const errors: unknown[] = [];
  for (const task of tasks.docs) {
    const context = createSystemContext(dependencies, task.get("companyId"));
    await processRegisterTask(context, task.id).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} register tasks failed`);
}
