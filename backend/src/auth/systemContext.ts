import { SYSTEM_ACTOR_ID } from "@bielora/core/stock/stockMove";

import type { Dependencies } from "../dependencies";
import type { CompanyContext } from "./context";

/** The context of a trigger, schedule, webhook or API key. */
export function createSystemContext(dependencies: Dependencies, companyId: string): CompanyContext {
  return { ...dependencies, companyId, actorId: SYSTEM_ACTOR_ID };
}
