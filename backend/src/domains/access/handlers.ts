import type { accessContract } from "@bielora/core/access/contract";

import { closeCompany, deleteAccount } from "./accountClosure";
import { requestSignInCode, verifySignInCode } from "./codeSignIn";
import { acceptInvitation, inviteMember, listInvitations } from "./invitations";
import { syncClaims } from "./membership";
import { confirmPhone, removePhone, requestPhoneCode } from "./phone";
import { changeRole, removeMember } from "./team";
import type { Handlers } from "../../auth/context";

export const accessHandlers: Handlers<typeof accessContract> = {
  getSignInOptions: async (context) => ({ isSmsAvailable: context.smsSender !== null }),
  requestSignInCode,
  verifySignInCode,
  refreshClaims: (context) => syncClaims(context, context.user.uid),
  listInvitations,
  acceptInvitation,
  deleteAccount,
  requestPhoneCode,
  confirmPhone,
  removePhone,
  inviteMember,
  changeRole,
  removeMember,
  closeCompany,
};
