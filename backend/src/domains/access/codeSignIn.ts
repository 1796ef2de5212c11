import type { CodeRequest, CodeSignInResult } from "@bielora/core/access/contract";
import type { Member } from "@bielora/core/access/member";
import { DomainError } from "@bielora/core/common/errors";
import { millisecondsInHour } from "date-fns/constants";
import type { UserRecord } from "firebase-admin/auth";

import { findInvitations, joinCompany } from "./invitations";
import {
  deleteUser,
  hasMailboxProof,
  recordMailboxProof,
  revokeMemberCredentials,
} from "./mailboxOwnership";
import { readMemberLanguage } from "./memberLanguage";
import { findActiveMember } from "./membership";
import { redeemOneTimeCode, sendOneTimeCode } from "./oneTimeCodes";
import type { RequestContext } from "../../auth/context";
import { consumeRateLimit, type RateLimit } from "../../auth/rateLimit";
import { findUser } from "../../auth/users";

const CALLER_LIMIT: RateLimit = {
  name: "codes-per-caller",
  maxCount: 60,
  windowMs: millisecondsInHour,
};

/** What is stored for an e-mail address. At least one of `user` and `invitations` is present. */
interface Identity {
  email: string;
  user: UserRecord | null;
  member: Member | null;
  invitations: Member[];
}

async function readIdentity({ auth, firestore }: RequestContext, email: string): Promise<Identity> {
  const [user, invitations] = await Promise.all([
    findUser(auth, { email }),
    findInvitations(firestore, email),
  ]);
  if (user ? user.disabled : invitations.length === 0) throw new DomainError("unknown-email");
  return {
    email,
    user,
    invitations,
    member: user && (await findActiveMember(firestore, user.uid)),
  };
}

function getCodeSubject(email: string): string {
  return `sign-in:${email}`;
}

export async function requestSignInCode(
  context: RequestContext,
  { email, transport, language }: CodeRequest,
): Promise<void> {
  await consumeRateLimit(context, CALLER_LIMIT, context.ipAddress);
  const { member, invitations } = await readIdentity(context, email);
  const to = transport === "mail" ? email : member?.phone;
  if (!to) throw new DomainError("phone-not-confirmed");

  const recipient = member ?? invitations[0];
  const messageLanguage = recipient
    ? await readMemberLanguage(context.firestore, recipient)
    : language;
  await sendOneTimeCode(context, getCodeSubject(email), { transport, to }, messageLanguage);
}

/** Returns an account for the mailbox owner, in which nobody else holds a working credential. */
async function secureAccount(
  context: RequestContext,
  { email, user, member }: Identity,
): Promise<{ user: UserRecord; wereCredentialsReset: boolean }> {
  const { auth, firestore, token } = context;
  if (!user) return { user: await auth.createUser({ email }), wereCredentialsReset: false };

  const callerKnowsPassword = token?.userId === user.uid && token.signInProvider === "password";
  if (callerKnowsPassword || (await hasMailboxProof(firestore, user))) {
    return { user, wereCredentialsReset: false };
  }
  if (member) {
    // The user id is kept, because unsent edits on the member's devices are stored under it.
    await revokeMemberCredentials(context, member);
    return { user, wereCredentialsReset: true };
  }
  await deleteUser(context, user.uid);
  return { user: await auth.createUser({ email }), wereCredentialsReset: true };
}

/** A mailed code proves the mailbox, and accepts the user's invitation if there is exactly one. */
export async function verifySignInCode(
  context: RequestContext,
  { email, code }: { email: string; code: string },
): Promise<CodeSignInResult> {
  const destination = await redeemOneTimeCode(context, getCodeSubject(email), code);
  const identity = await readIdentity(context, email);
  const { member, invitations } = identity;
  const isSms = destination.transport === "sms";
  if (isSms && member?.phone !== destination.to) throw new DomainError("code-expired");

  // No new access is granted here, so the member's other credentials stay valid.
  if (member && (isSms || invitations.length === 0)) {
    return {
      customToken: await context.auth.createCustomToken(member.id),
      wereCredentialsReset: false,
    };
  }

  const { user, wereCredentialsReset } = await secureAccount(context, identity);
  await recordMailboxProof(context, user.uid, email);
  const [invitation, ...otherInvitations] = invitations;
  if (!member && invitation && otherInvitations.length === 0) {
    await joinCompany(context, user, invitation.companyId);
  }
  return { customToken: await context.auth.createCustomToken(user.uid), wereCredentialsReset };
}
