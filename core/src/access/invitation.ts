import { z } from "zod";

import { type Role, ROLES } from "./permissions";
import { LANGUAGES } from "../common/language";
import { emailSchema } from "../common/validation";

export const invitationSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
  /** The invitee's language; null means the company's. */
  language: z.enum(LANGUAGES).nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export interface InvitationSummary {
  companyId: string;
  companyName: string;
  role: Role;
}
