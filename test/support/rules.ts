import { randomUUID } from "node:crypto";

import type { TokenClaims } from "@bielora/backend/auth/context";
import { hasPermission, type Permission, ROLES } from "@bielora/core/access/permissions";
import { memoize } from "es-toolkit";
import { deleteApp, getApps, initializeApp } from "firebase/app";
import {
  connectFirestoreEmulator,
  type Firestore,
  getFirestore,
  setLogLevel,
} from "firebase/firestore";
import { afterAll, expect } from "vitest";

import { createTestCompany } from "./backend";
import { BASE_PORT, FIRESTORE_PROJECT_ID } from "./stack";
import { getPorts, LOOPBACK_HOST } from "../../dev/endpoints";
import type { SeededCompany } from "../../dev/seed/accounts";

setLogLevel("silent");

function createClient(token: TokenClaims | undefined): Firestore {
  const firestore = getFirestore(initializeApp({ projectId: FIRESTORE_PROJECT_ID }, randomUUID()));
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, getPorts(BASE_PORT).firestore, {
    mockUserToken: token && {
      sub: token.userId,
      auth_time: token.authTime,
      companyId: token.companyId,
      role: token.role,
    },
  });
  return firestore;
}

const getClient = memoize(createClient, { getCacheKey: (token) => JSON.stringify(token) });

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Returns a client SDK instance that is subject to the rules. Equal tokens share one connection. */
export function connectAs(account: { token: TokenClaims } | null): Firestore {
  return getClient(account?.token);
}

async function getOutcome(request: Promise<unknown>): Promise<"allowed" | "denied"> {
  try {
    await request;
    return "allowed";
  } catch (error) {
    if ((error as { code?: string }).code === "permission-denied") return "denied";
    throw error;
  }
}

let otherCompany: Promise<SeededCompany> | undefined;

/**
 * Sends a request as a signed-out caller, another company's admin and each role, and expects only
 * the roles that hold `permission` to be allowed. A null `permission` expects all to be denied.
 */
export async function expectPermission(
  company: SeededCompany,
  permission: Permission | null,
  sendRequest: (firestore: Firestore, userId: string) => Promise<unknown>,
): Promise<void> {
  const outsider = (await (otherCompany ??= createTestCompany())).admin;
  const actual: Record<string, string> = {
    signedOut: await getOutcome(sendRequest(connectAs(null), company.admin.userId)),
    outsider: await getOutcome(sendRequest(connectAs(outsider), outsider.userId)),
  };
  const expected: Record<string, string> = { signedOut: "denied", outsider: "denied" };
  for (const role of ROLES) {
    actual[role] = await getOutcome(sendRequest(connectAs(company[role]), company[role].userId));
    expected[role] = permission && hasPermission(role, permission) ? "allowed" : "denied";
  }
  expect(actual).toEqual(expected);
}
