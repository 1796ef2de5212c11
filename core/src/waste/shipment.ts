import { z } from "zod";

import { createTextSchema } from "../common/validation";

/** Recovery (R) and disposal (D) operations: Directive 2008/98/EC, Annexes II and I. */
export const OPERATION_CODES = [
  ...(["R1", "R2", "R3", "R4", "R5", "R6", "R7", "R8", "R9", "R10", "R11", "R12", "R13"] as const),
  ...(["D1", "D2", "D3", "D4", "D5", "D8", "D9", "D10", "D12", "D13", "D14", "D15"] as const),
] as const;
export type OperationCode = (typeof OPERATION_CODES)[number];

/** The transport details of waste that leaves the site. */
export const shipmentSchema = z.object({
  carrier: createTextSchema(120).min(1),
  destination: createTextSchema(120).min(1),
  destinationPermit: createTextSchema(60),
  operationCode: z.enum(OPERATION_CODES),
  transportDocument: createTextSchema(60),
});
export type Shipment = z.infer<typeof shipmentSchema>;
