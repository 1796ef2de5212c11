import type { wasteContract } from "@bielora/core/waste/contract";

import { correctEntry } from "./correctEntry";
import { recordLoad } from "./recordLoad";
import { updateRegister } from "./registerTasks";
import { getYearlyReport, saveShredderShares } from "./yearlyReport";
import type { Handlers } from "../../auth/context";

export const wasteHandlers: Handlers<typeof wasteContract> = {
  updateRegister,
  recordLoad,
  correctEntry,
  getYearlyReport,
  saveShredderShares,
};
