import { type Member, MEMBERS } from "@bielora/core/access/member";
import type { Role } from "@bielora/core/access/permissions";
import type { UserRecord } from "firebase-admin/auth";
import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Transaction,
} from "firebase-admin/firestore";

import { type CompanyScope, getCollection, getRootCollection } from "../../db/references";
import type { Dependencies } from "../../dependencies";

/** Server-only index, keyed by user id, that limits a user to one company. */
interface Membership {
  id: string;
  companyId: string;
}

export function getMembershipReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<Membership> {
  return getRootCollection<Membership>(firestore, "memberships").doc(userId);
}

/** Makes `user` an active member. The commit fails if the user already has a membership. */
export function writeActiveMember(
  scope: CompanyScope,
  transaction: Transaction,
  user: UserRecord,
  role: Role,
  language: Member["language"] = null,
): void {
  const { companyId } = scope;
  const email = user.email ?? "";
  transaction.create(getMembershipReference(scope.firestore, user.uid), {
    id: user.uid,
    companyId,
  });
  transaction.set(getCollection(scope, MEMBERS).doc(user.uid), {
    id: user.uid,
    companyId,
    userId: user.uid,
    displayName: (user.displayName || email.replace(/@.*/, "")).slice(0, 100),
    email,
    phone: null,
    language,
    role,
    status: "active",
    minAuthTime: 0,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Ends a membership. The Member stays, so that the company's records still name their author. */
export function writeRemovedMember(
  scope: CompanyScope,
  transaction: Transaction,
  userId: string,
): void {
  transaction.delete(getMembershipReference(scope.firestore, userId));
  transaction.update(getCollection(scope, MEMBERS).doc(userId), {
    status: "removed",
    email: "",
    phone: null,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Reads the active and invited members. */
export async function readTeam(scope: CompanyScope, transaction: Transaction): Promise<Member[]> {
  const query = getCollection(scope, MEMBERS).where("status", "in", ["active", "invited"]);
  return (await transaction.get(query)).docs.map((document) => document.data());
}

export async function findActiveMember(
  firestore: Firestore,
  userId: string,
): Promise<Member | null> {
  const membership = (await getMembershipReference(firestore, userId).get()).data();
  if (!membership) return null;
  const members = getCollection({ firestore, companyId: membership.companyId }, MEMBERS);
  return (await members.doc(userId).get()).data() ?? null;
}

/** Sets the user's custom claims from the stored membership. Idempotent. */
export async function syncClaims({ firestore, auth }: Dependencies, userId: string): Promise<void> {
  const member = await findActiveMember(firestore, userId);
  await auth.setCustomUserClaims(
    userId,
    member ? { companyId: member.companyId, role: member.role } : {},
  );
}
