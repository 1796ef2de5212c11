import { MEMBERS } from "@bielora/core/access/member";
import { hasPermission, type Permission, type Role } from "@bielora/core/access/permissions";
import { DomainError } from "@bielora/core/common/errors";
import type { Operation, OperationAccess } from "@bielora/core/common/operation";
import type { UserRecord } from "firebase-admin/auth";
import type { z } from "zod";

import { getCollection } from "../db/references";
import type { Dependencies } from "../dependencies";
import { findUser } from "./users";

/** The verified ID token claims that authorization reads. */
export interface TokenClaims {
  userId: string;
  /** Epoch seconds of the sign-in that produced the token. */
  authTime: number;
  signInProvider: string;
  companyId?: string;
  role?: string;
}

export interface RequestContext extends Dependencies {
  token: TokenClaims | null;
  ipAddress: string;
}

export interface UserContext extends RequestContext {
  user: UserRecord;
}

/** Context of a use case inside one company. Triggers and API keys act as `SYSTEM_ACTOR_ID`. */
export interface CompanyContext extends Dependencies {
  companyId: string;
  actorId: string;
}

export interface MemberContext extends CompanyContext, RequestContext {
  role: Role;
}

type ContextFor<Access> = Access extends "public"
  ? RequestContext
  : Access extends "authenticated"
    ? UserContext
    : MemberContext;

/** One handler for each operation of a contract. */
export type Handlers<C> = { [Key in keyof C]: Handler<C[Key]> };

type Handler<T> = T extends Operation
  ? (
      context: ContextFor<T["access"]>,
      input: z.output<T["input"]>,
    ) => Promise<z.output<T["output"]>>
  : never;

async function authorizeUser(context: RequestContext, token: TokenClaims): Promise<UserContext> {
  const user = await findUser(context.auth, { uid: token.userId });
  const revokedAtMs = user?.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
  if (!user || user.disabled || token.authTime * 1000 < revokedAtMs) {
    throw new DomainError("unauthenticated");
  }
  return { ...context, user };
}

/** Checks the Member as well as the claims, so that a removal or role change applies at once. */
async function authorizeMember(
  context: RequestContext,
  { userId, companyId, role, authTime }: TokenClaims,
  permission: Permission,
): Promise<MemberContext> {
  if (!companyId) throw new DomainError("permission-denied");
  const scope = { ...context, companyId, actorId: userId };
  const member = (await getCollection(scope, MEMBERS).doc(userId).get()).data();
  if (
    member?.status !== "active" ||
    member.role !== role ||
    authTime < member.minAuthTime ||
    !hasPermission(member.role, permission)
  ) {
    throw new DomainError("permission-denied");
  }
  return { ...scope, role: member.role };
}

export async function authorizeRequest(
  context: RequestContext,
  access: OperationAccess,
): Promise<RequestContext | UserContext | MemberContext> {
  if (access === "public") return context;
  if (!context.token) throw new DomainError("unauthenticated");
  return access === "authenticated"
    ? authorizeUser(context, context.token)
    : authorizeMember(context, context.token, access);
}
