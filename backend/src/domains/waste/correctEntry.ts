import { DomainError } from "@bielora/core/common/errors";
import {
  buildCorrection,
  canCorrectInRegister,
  type CorrectionFields,
  planLoadCorrection,
} from "@bielora/core/waste/correction";
import { getDifferenceSourceKey } from "@bielora/core/waste/load";
import {
  type RegisterChange,
  type RegisterEntry,
  WASTE_REGISTER,
} from "@bielora/core/waste/register";
import { planVehicleChanges } from "@bielora/core/waste/vehicleMovements";

import { readVehicleHistory, updateRegister } from "./registerTasks";
import { readRecords, type RegisterWriter, runRegisterTransaction } from "./registerTransaction";
import { requirePastDate } from "./requirePastDate";
import type { CompanyContext } from "../../auth/context";
import { getCollection, readRequired } from "../../db/references";

function requireCurrentEntry(entry: RegisterEntry, relatedEntries: readonly RegisterEntry[]): void {
  if (relatedEntries.some(({ correctsNumber }) => correctsNumber === entry.number)) {
    throw new DomainError("entry-already-corrected");
  }
}

async function correctLoad(
  context: CompanyContext,
  register: RegisterWriter,
  load: RegisterEntry,
  correction: RegisterChange,
): Promise<void> {
  if (!canCorrectInRegister(load)) throw new DomainError("entry-not-correctable");
  const sourceKeys = [load.sourceKey, getDifferenceSourceKey(load)];
  const relatedEntries = await readRecords(
    register.transaction,
    getCollection(context, WASTE_REGISTER).where("sourceKey", "in", sourceKeys),
  );
  requireCurrentEntry(load, relatedEntries);
  register.append(planLoadCorrection(register.getTotals(), load, relatedEntries, correction));
}

/** Appends an entry that replaces `entryNumber`, and corrects the entries computed from it. */
export async function correctEntry(
  context: CompanyContext,
  { entryNumber, fields }: { entryNumber: number; fields: CorrectionFields },
): Promise<void> {
  await requirePastDate(context, fields.eventDate);
  await updateRegister(context);
  const entry = await readRequired(getCollection(context, WASTE_REGISTER).doc(String(entryNumber)));
  const correction = buildCorrection(entry, fields, context.actorId);
  await runRegisterTransaction(context, async (register) => {
    if (!entry.vehicleId) return correctLoad(context, register, entry, correction);
    const history = await readVehicleHistory(context, register.transaction, entry.vehicleId);
    if (!canCorrectInRegister(entry, history.vehicle.state))
      throw new DomainError("entry-not-correctable");
    const isDateChanged = fields.eventDate !== entry.eventDate;
    if (isDateChanged && fields.eventDate < history.vehicle.entryDate) {
      throw new DomainError("date-before-entry");
    }
    requireCurrentEntry(entry, history.registerEntries);
    const registerEntries = [...history.registerEntries, ...register.append([correction])];
    register.append(planVehicleChanges({ ...history, registerEntries }, context.actorId));
  });
}
