import { getLoadSourceKey, type LoadFields, planLoadChanges } from "@bielora/core/waste/load";
import { WASTE_REGISTER } from "@bielora/core/waste/register";

import { updateRegister } from "./registerTasks";
import { runRegisterTransaction } from "./registerTransaction";
import { requirePastDate } from "./requirePastDate";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

export async function recordLoad(
  context: CompanyContext,
  { loadId, fields }: { loadId: string; fields: LoadFields },
): Promise<void> {
  await requirePastDate(context, fields.eventDate);
  await updateRegister(context);
  const sameLoad = getCollection(context, WASTE_REGISTER).where(
    "sourceKey",
    "==",
    getLoadSourceKey(loadId),
  );
  await runRegisterTransaction(context, async ({ transaction, getTotals, append }) => {
    const isRepeat = !(await transaction.get(sameLoad)).empty;
    if (!isRepeat) append(planLoadChanges(getTotals(), loadId, fields, context.actorId));
  });
}
