import { z } from "zod";

import { codeFormSchema, emailFormSchema, phoneFormSchema } from "./credentials";
import { invitationSchema, type InvitationSummary } from "./invitation";
import { ROLES } from "./permissions";
import { LANGUAGES } from "../common/language";
import type { Contract } from "../common/operation";
import { documentIdSchema } from "../common/validation";

const noInput = z.object({});
const memberInput = z.object({ memberId: documentIdSchema });

const codeRequestSchema = emailFormSchema.extend({
  transport: z.enum(["mail", "sms"]).default("mail"),
  /** Language of the message when the address belongs to no company. */
  language: z.enum(LANGUAGES).default("en"),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export interface CodeSignInResult {
  customToken: string;
  /** True if the account's earlier password and sessions were revoked. */
  wereCredentialsReset: boolean;
}

export interface PendingInvitations {
  count: number;
  /** Empty until the user has confirmed the mailbox with a code. */
  invitations: InvitationSummary[];
}

export const accessContract = {
  getSignInOptions: {
    access: "public",
    input: noInput,
    output: z.object({ isSmsAvailable: z.boolean() }),
  },
  requestSignInCode: { access: "public", input: codeRequestSchema, output: z.void() },
  verifySignInCode: {
    access: "public",
    input: emailFormSchema.extend(codeFormSchema.shape),
    output: z.custom<CodeSignInResult>(),
  },

  refreshClaims: { access: "authenticated", input: noInput, output: z.void() },
  listInvitations: {
    access: "authenticated",
    input: noInput,
    output: z.custom<PendingInvitations>(),
  },
  acceptInvitation: {
    access: "authenticated",
    input: z.object({ companyId: documentIdSchema }),
    output: z.void(),
  },
  deleteAccount: { access: "authenticated", input: noInput, output: z.void() },

  requestPhoneCode: { access: "company.read", input: phoneFormSchema, output: z.void() },
  confirmPhone: { access: "company.read", input: codeFormSchema, output: z.void() },
  removePhone: { access: "company.read", input: noInput, output: z.void() },

  /** Inviting an address again resends its invitation. */
  inviteMember: { access: "team.manage", input: invitationSchema, output: z.void() },
  changeRole: {
    access: "team.manage",
    input: memberInput.extend({ role: z.enum(ROLES) }),
    output: z.void(),
  },
  /** Removes an active member, or withdraws an invitation. */
  removeMember: { access: "team.manage", input: memberInput, output: z.void() },
  closeCompany: { access: "company.manage", input: noInput, output: z.void() },
} satisfies Contract;
