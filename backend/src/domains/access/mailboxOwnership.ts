import { randomUUID } from "node:crypto";

import { MEMBERS } from "@bielora/core/access/member";
import type { UserRecord } from "firebase-admin/auth";
import { type DocumentReference, FieldValue, type Firestore } from "firebase-admin/firestore";

import { getCollection, getRootCollection } from "../../db/references";
import type { Dependencies } from "../../dependencies";

/**
 * Records that every credential of a user belongs to the owner of `email`. Firebase's
 * `emailVerified` cannot serve: the mailbox owner may click a link for another person's account.
 */
interface MailboxProof {
  id: string;
  email: string;
}

function getProofReference(firestore: Firestore, userId: string): DocumentReference<MailboxProof> {
  return getRootCollection<MailboxProof>(firestore, "mailboxProofs").doc(userId);
}

export async function hasMailboxProof(firestore: Firestore, user: UserRecord): Promise<boolean> {
  const proof = (await getProofReference(firestore, user.uid).get()).data();
  return proof !== undefined && proof.email === user.email;
}

export async function recordMailboxProof(
  { firestore, auth }: Dependencies,
  userId: string,
  email: string,
): Promise<void> {
  await getProofReference(firestore, userId).set({ id: userId, email });
  await auth.updateUser(userId, { emailVerified: true });
}

export async function deleteUser({ firestore, auth }: Dependencies, userId: string): Promise<void> {
  await getProofReference(firestore, userId).delete();
  await auth.deleteUser(userId);
}

/** Revokes a member's password, mobile number, refresh tokens and already issued ID tokens. */
export async function revokeMemberCredentials(
  { firestore, auth }: Dependencies,
  member: { id: string; companyId: string },
): Promise<void> {
  await auth.updateUser(member.id, { password: randomUUID() });
  await auth.revokeRefreshTokens(member.id);
  const { tokensValidAfterTime = "" } = await auth.getUser(member.id);
  await getCollection({ firestore, companyId: member.companyId }, MEMBERS)
    .doc(member.id)
    .update({
      minAuthTime: Date.parse(tokensValidAfterTime) / 1000,
      phone: null,
      updatedAt: FieldValue.serverTimestamp(),
    });
}
