import { DomainError } from "@bielora/core/common/errors";
import { getLoadSourceKey, type LoadFields, planLoadChanges } from "@bielora/core/waste/load";
import { WASTE_REGISTER } from "@bielora/core/waste/register";
import { omit } from "es-toolkit";
import { isMatch } from "es-toolkit/compat";

import { updateRegister } from "./registerTasks";
import { readRecords, runRegisterTransaction } from "./registerTransaction";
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
    const [recordedLoad] = await readRecords(transaction, sameLoad);
    if (!recordedLoad) {
      append(planLoadChanges(getTotals(), loadId, fields, context.actorId));
    } else if (!isMatch(recordedLoad, omit(fields, ["clearsBalance"]))) {
      // The first reply was lost, and the user changed the form before sending it again.
      throw new DomainError("load-already-recorded", { number: recordedLoad.number });
    }
  });
}
