import { MEMBERS, type Profile } from "@bielora/core/access/member";
import { serverTimestamp } from "firebase/firestore";

import { getRecordReference } from "../../../services/firestore";
import { runOnlineTransaction } from "../../../store/onlineTransaction";
import { requireActiveSession } from "../../../store/session";

export function saveProfile(changes: Partial<Profile>): Promise<void> {
  const { company, userId } = requireActiveSession();
  return runOnlineTransaction(async (transaction) => {
    transaction.update(getRecordReference(company.id, MEMBERS, userId), {
      ...changes,
      updatedAt: serverTimestamp(),
    });
  });
}
