import {
  createEmptyTotals,
  REGISTER_TOTALS,
  REGISTER_TOTALS_ID,
  type RegisterTotals,
} from "@bielora/core/waste/register";

import { useDocument } from "../../../hooks/useDocument";
import { useSession } from "../../../hooks/useSession";
import type { RemoteData } from "../../../hooks/useSubscription";

/** The live totals of the register. A company without entries has empty totals. */
export function useRegisterTotals(): RemoteData<RegisterTotals> {
  const { company } = useSession();
  const totals = useDocument(REGISTER_TOTALS, REGISTER_TOTALS_ID);
  return { ...totals, data: totals.data === null ? createEmptyTotals(company.id) : totals.data };
}
