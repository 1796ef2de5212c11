import { isLastAdmin, type Member, MEMBERS } from "@bielora/core/access/member";
import type { Role } from "@bielora/core/access/permissions";
import { DomainError } from "@bielora/core/common/errors";
import { FieldValue } from "firebase-admin/firestore";

import { readTeam, syncClaims, writeRemovedMember } from "./membership";
import type { CompanyContext } from "../../auth/context";
import { getCollection } from "../../db/references";

function requireTeamMember(team: Member[], memberId: string): Member {
  const member = team.find(({ id }) => id === memberId);
  if (!member) throw new DomainError("not-found");
  return member;
}

export async function changeRole(
  context: CompanyContext,
  { memberId, role }: { memberId: string; role: Role },
): Promise<void> {
  const { userId } = await context.firestore.runTransaction(async (transaction) => {
    const team = await readTeam(context, transaction);
    const member = requireTeamMember(team, memberId);
    if (role !== "admin" && isLastAdmin(team, memberId)) throw new DomainError("last-admin");
    transaction.update(getCollection(context, MEMBERS).doc(memberId), {
      role,
      updatedAt: FieldValue.serverTimestamp(),
    });
    return member;
  });
  if (userId) await syncClaims(context, userId);
}

export async function removeMember(
  context: CompanyContext,
  { memberId }: { memberId: string },
): Promise<void> {
  const { userId } = await context.firestore.runTransaction(async (transaction) => {
    const team = await readTeam(context, transaction);
    const member = requireTeamMember(team, memberId);
    if (isLastAdmin(team, memberId)) throw new DomainError("last-admin");
    if (member.status === "invited")
      transaction.delete(getCollection(context, MEMBERS).doc(memberId));
    else writeRemovedMember(context, transaction, memberId);
    return member;
  });
  if (userId) await syncClaims(context, userId);
}
