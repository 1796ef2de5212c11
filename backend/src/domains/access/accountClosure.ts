import { isLastAdmin, type Member, MEMBERS } from "@bielora/core/access/member";
import { DomainError } from "@bielora/core/common/errors";
import { FieldValue } from "firebase-admin/firestore";

import { deleteUser, hasMailboxProof } from "./mailboxOwnership";
import { getMembershipReference, readTeam, syncClaims, writeRemovedMember } from "./membership";
import type { MemberContext, UserContext } from "../../auth/context";
import { getCollection, getCompanyReference } from "../../db/references";
import { assertChannelsIdle } from "../channels/assertChannelsIdle";
import { CONNECTIONS } from "../channels/connection/connectionRecord";
import { queryPendingRecords, writeCertificateRemoval } from "../invoices/verifactu/certificate";

function hasSoleMember(team: Member[]): boolean {
  return team.filter((member) => member.status === "active").length === 1;
}

/**
 * Marks the company closed, ends its sole membership, and deletes its provider credentials and
 * Verifactu key. Its records, invoices included, stay.
 */
export async function closeCompany(context: MemberContext): Promise<void> {
  const { firestore, auth, actorId } = context;
  await firestore.runTransaction(async (transaction) => {
    const team = await readTeam(context, transaction);
    if (!hasSoleMember(team)) throw new DomainError("company-has-members");
    // Listings would stay on sale at the providers, with nobody to receive their orders.
    await assertChannelsIdle(context, transaction);
    const pendingRecords = await transaction.get(queryPendingRecords(context).limit(1));
    if (!pendingRecords.empty) throw new DomainError("company-has-unsent-invoices");
    const connections = await transaction.get(getCollection(context, CONNECTIONS));

    for (const connection of connections.docs) transaction.delete(connection.ref);
    writeCertificateRemoval(context, transaction);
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
