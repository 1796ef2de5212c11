import { createHash } from "node:crypto";

import type { PendingInvitations } from "@bielora/core/access/contract";
import type { Invitation } from "@bielora/core/access/invitation";
import { ACCESS_MESSAGES } from "@bielora/core/access/locales/messages";
import { getMemberLanguage, type Member, MEMBERS } from "@bielora/core/access/member";
import { createRecordConverter } from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";
import { millisecondsInDay } from "date-fns/constants";
import type { UserRecord } from "firebase-admin/auth";
import { type DocumentReference, FieldValue, type Firestore } from "firebase-admin/firestore";

import { hasMailboxProof } from "./mailboxOwnership";
import { getMembershipReference, readTeam, syncClaims, writeActiveMember } from "./membership";
import type { CompanyContext, UserContext } from "../../auth/context";
import { consumeRateLimit, type RateLimit } from "../../auth/rateLimit";
import {
  type CompanyScope,
  getCollection,
  getCompanyReference,
  readRequired,
} from "../../db/references";
import type { Dependencies } from "../../dependencies";

const INVITATION_LIMIT: RateLimit = {
  name: "invitations-per-company",
  maxCount: 100,
  windowMs: millisecondsInDay,
};

/** An invitation is a Member whose id derives from the address, since it has no user id yet. */
function getInvitationReference(scope: CompanyScope, email: string): DocumentReference<Member> {
  return getCollection(scope, MEMBERS).doc(
    `invitation-${createHash("sha256").update(email).digest("hex")}`,
  );
}

export async function findInvitations(firestore: Firestore, email: string): Promise<Member[]> {
  const snapshot = await firestore
    .collectionGroup(MEMBERS.name)
    .withConverter<Member>(createRecordConverter())
    .where("email", "==", email)
    .where("status", "==", "invited")
    .get();
  return snapshot.docs.map((document) => document.data());
}

/** The invitation is stored before the mail is sent, so a mail failure can be resent. */
export async function inviteMember(context: CompanyContext, invitation: Invitation): Promise<void> {
  const { email } = invitation;
  await consumeRateLimit(context, INVITATION_LIMIT, context.companyId);
  const reference = getInvitationReference(context, email);
  await context.firestore.runTransaction(async (transaction) => {
    const team = await readTeam(context, transaction);
    if (team.some((member) => member.email === email && member.status === "active")) {
      throw new DomainError("already-member");
    }
    transaction.set(reference, {
      ...invitation,
      id: reference.id,
      companyId: context.companyId,
      userId: null,
      displayName: email,
      phone: null,
      status: "invited",
      minAuthTime: 0,
      createdAt: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
    });
  });

  const company = await readRequired(getCompanyReference(context));
  const messages = ACCESS_MESSAGES[getMemberLanguage(invitation, company)];
  const url = `${context.appUrl}/sign-in?${new URLSearchParams({ email })}`;
  await context.mailSender.sendMail({
    to: email,
    subject: messages.formatInvitationSubject(company.name),
    text: messages.formatInvitationText(company.name, url),
  });
}

/** Replaces the invitation with an active Member. The caller must have checked the mailbox proof. */
export async function joinCompany(
  dependencies: Dependencies,
  user: UserRecord,
  companyId: string,
): Promise<void> {
  const { firestore } = dependencies;
  const scope = { firestore, companyId };
  const reference = getInvitationReference(scope, user.email ?? "");
  await firestore.runTransaction(async (transaction) => {
    const membership = (await transaction.get(getMembershipReference(firestore, user.uid))).data();
    if (membership?.companyId === companyId) return;
    if (membership) throw new DomainError("already-member");
    const invitation = (await transaction.get(reference)).data();
    if (!invitation) throw new DomainError("invitation-not-found");
    transaction.delete(reference);
    writeActiveMember(scope, transaction, user, invitation.role, invitation.language);
  });
  await syncClaims(dependencies, user.uid);
}

export async function acceptInvitation(
  context: UserContext,
  { companyId }: { companyId: string },
): Promise<void> {
  if (!(await hasMailboxProof(context.firestore, context.user)))
    throw new DomainError("email-not-verified");
  await joinCompany(context, context.user, companyId);
}

export async function listInvitations({
  firestore,
  user,
}: UserContext): Promise<PendingInvitations> {
  const pending = user.email ? await findInvitations(firestore, user.email) : [];
  const visible = (await hasMailboxProof(firestore, user)) ? pending : [];
  const invitations = await Promise.all(
    visible.map(async ({ companyId, role }) => {
      const company = await readRequired(getCompanyReference({ firestore, companyId }));
      return { companyId, role, companyName: company.name };
    }),
  );
  return { count: pending.length, invitations };
}
