import { z } from "zod";

import { certificateFieldsSchema, stateCertificateSchema } from "./certificate";
import type { Contract } from "../common/operation";
import { documentIdSchema } from "../common/validation";

const certificateTargetSchema = z.object({
  vehicleId: documentIdSchema,
  /** The revision being replaced, or 0 for the vehicle's first certificate. */
  expectedRevision: z.int().min(0),
});
export type CertificateTarget = z.infer<typeof certificateTargetSchema>;

export const vehiclesContract = {
  issueCertificate: {
    access: "vehicles.write",
    input: certificateTargetSchema.extend({ fields: certificateFieldsSchema }),
    output: stateCertificateSchema,
  },
  recordStateCertificate: {
    access: "vehicles.write",
    input: certificateTargetSchema.extend({ fields: stateCertificateSchema }),
    output: stateCertificateSchema,
  },
  eraseHolder: {
    access: "vehicles.write",
    input: z.object({ vehicleId: documentIdSchema }),
    output: z.void(),
  },
} satisfies Contract;
