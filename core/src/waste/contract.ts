import { z } from "zod";

import { correctionFieldsSchema } from "./correction";
import { loadFieldsSchema } from "./load";
import { shredderSharesSchema } from "./massBalance";
import type { YearlyReport } from "./yearlyReport";
import type { Contract } from "../common/operation";
import { documentIdSchema } from "../common/validation";

const yearSchema = z.int().min(1900).max(2099);

export const wasteContract = {
  /** Enters the vehicle changes that no trigger has processed yet. */
  updateRegister: { access: "waste.manage", input: z.object({}), output: z.void() },
  recordLoad: {
    access: "waste.manage",
    /** The client generates `loadId`, so a repeated request records nothing. */
    input: z.object({ loadId: documentIdSchema, fields: loadFieldsSchema }),
    output: z.void(),
  },
  correctEntry: {
    access: "waste.manage",
    input: z.object({ entryNumber: z.int().min(1), fields: correctionFieldsSchema }),
    output: z.void(),
  },
  getYearlyReport: {
    access: "waste.manage",
    input: z.object({ year: yearSchema }),
    output: z.custom<YearlyReport>(),
  },
  saveShredderShares: {
    access: "waste.manage",
    input: z.object({ year: yearSchema, shares: shredderSharesSchema.nullable() }),
    output: z.void(),
  },
} satisfies Contract;
