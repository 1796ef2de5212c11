import { isLastAdmin, type Member, MEMBERS } from "@bielora/core/access/member";
import { CHANNELS } from "@bielora/core/channels/channel";
import { DomainError } from "@bielora/core/common/errors";
import { FieldValue } from "firebase-admin/firestore";

import { deleteUser, hasMailboxProof } from "./mailboxOwnership";
import { getMembershipReference, readTeam, syncClaims, writeRemovedMember } from "./membership";
import type { MemberContext, UserContext } from "../../auth/context";
import { getCollection, getCompanyReference } from "../../db/references";

function hasSoleMember(team: Member[]): boolean {
  return team.filter((member) => member.status === "active").length === 1;
}

/** Marks the company closed and ends its sole membership. Its records, invoices included, stay. */
export async function closeCompany(context: MemberContext): Promise<void> {
  const { firestore, auth, actorId } = context;
  await firestore.runTransaction(async (transaction) => {
    const team = await readTeam(context, transaction);
    if (!hasSoleMember(team)) throw new DomainError("company-has-members");
    // Listings would stay on sale at the providers, with nobody to receive their orders.
    const enabledChannels = await transaction.get(
      getCollection(context, CHANNELS).where("enabled", "==", true).limit(1),
    );
    if (!enabledChannels.empty) throw new DomainError("company-has-channels");
    for (const invitation of team.filter((member) => member.status === "invited")) {
      transaction.delete(getCollection(context, MEMBERS).doc(invitation.id));
    }
    transaction.update(getCompanyReference(context), {
      closedAt: context.getNow(),
      updatedAt: FieldValue.serverTimestamp(),
    });
    writeRemovedMember(context, transaction, actorId);
  });
  await syncClaims(context, actorId);

  // Someone else may hold this account's password. The next sign-in by code replaces the account.
  const isAccountTrusted =
    context.token?.signInProvider === "password" ||
    (await hasMailboxProof(firestore, await auth.getUser(actorId)));
  if (!isAccountTrusted) await auth.revokeRefreshTokens(actorId);
}

export async function deleteAccount(context: UserContext): Promise<void> {
  const { firestore, user } = context;
  await firestore.runTransaction(async (transaction) => {
    const membership = (await transaction.get(getMembershipReference(firestore, user.uid))).data();
    if (!membership) return;
    const scope = { firestore, companyId: membership.companyId };
    const team = await readTeam(scope, transaction);
    if (hasSoleMember(team)) throw new DomainError("company-still-open");
    if (isLastAdmin(team, user.uid)) throw new DomainError("last-admin");
    writeRemovedMember(scope, transaction, user.uid);
  });
  await deleteUser(context, user.uid);
}
