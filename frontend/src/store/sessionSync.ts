import { type Member, MEMBERS } from "@bielora/core/access/member";
import type { Company } from "@bielora/core/company/company";
import { delay, isEqual } from "es-toolkit";
import { onAuthStateChanged, type User } from "firebase/auth";
import { onSnapshot } from "firebase/firestore";

import { useConnectivityStore } from "./connectivity";
import { type ActiveSession, type Session, setSession, useSessionStore } from "./session";
import { callOperation } from "../services/callOperation";
import { toDomainError } from "../services/errors";
import { getCompanyReference, getRecordReference } from "../services/firestore";
import { getServices } from "../services/services";
import { clearCache } from "../services/storage/cacheStorage";
import { loadStoredSession, storeSession } from "../services/storage/sessionStorage";

const RETRY_DELAY_MS = 5000;
const AUTH_STARTUP_TIMEOUT_MS = 3000;

type MemberClaims = Pick<Member, "companyId" | "role">;

/** Aborting it cancels the listeners and retries of the previous synchronization. */
let currentSync = new AbortController();

function restartSync(): AbortSignal {
  currentSync.abort();
  currentSync = new AbortController();
  return currentSync.signal;
}

/** Leaves the company and removes its cached data from the device. */
async function endSession(session: Session): Promise<void> {
  setSession(session);
  await Promise.all([storeSession(null), clearCache()]);
}

function setServerReachable(isServerReachable: boolean): void {
  useConnectivityStore.setState({ isServerReachable });
  if (!isServerReachable && useSessionStore.getState().status !== "active") {
    setSession({ status: "unreachable" });
  }
}

/** Keeps the session equal to the server's Member and Company until `signal` aborts. */
function watchMembership(userId: string, claims: MemberClaims, signal: AbortSignal): void {
  let member: Member | undefined;
  let company: Company | undefined;

  function publishSession(): void {
    if (!member || !company) return;
    const session: ActiveSession = { status: "active", userId, member, company };
    if (isEqual(session, useSessionStore.getState())) return;
    setSession(session);
    void storeSession({ member, company });
  }

  const stopMemberListener = onSnapshot(
    getRecordReference(claims.companyId, MEMBERS, userId),
    { includeMetadataChanges: true },
    (snapshot) => {
      setServerReachable(!snapshot.metadata.fromCache);
      if (snapshot.metadata.fromCache) return;
      member = snapshot.data();
      if (member?.status === "active" && member.role === claims.role) publishSession();
      else void refreshSession();
    },
    () => scheduleRetry(signal),
  );
  const stopCompanyListener = onSnapshot(
    getCompanyReference(claims.companyId),
    (snapshot) => {
      company = snapshot.data();
      publishSession();
    },
    () => scheduleRetry(signal),
  );
  signal.addEventListener("abort", stopMemberListener);
  signal.addEventListener("abort", stopCompanyListener);
}

function scheduleRetry(signal: AbortSignal): void {
  const timer = setTimeout(() => void refreshSession(), RETRY_DELAY_MS);
  signal.addEventListener("abort", () => clearTimeout(timer));
}

async function syncSession(
  user: User,
  signal: AbortSignal,
  areClaimsStale: boolean,
): Promise<void> {
  try {
    if (areClaimsStale) await callOperation("access", "refreshClaims", {});
    const { claims } = await user.getIdTokenResult(areClaimsStale);
    if (signal.aborted) return;
    if (claims.companyId) watchMembership(user.uid, claims as unknown as MemberClaims, signal);
    else await endSession({ status: "noCompany", email: user.email ?? "" });
  } catch (error) {
    if (signal.aborted) return;
    if (toDomainError(error).code === "unauthenticated") return signOut();
    setServerReachable(false);
    scheduleRetry(signal);
  }
}

async function handleUserChange(user: User | null): Promise<void> {
  const signal = restartSync();
  if (!user) return endSession({ status: "signedOut" });

  const stored = await loadStoredSession();
  if (signal.aborted) return;
  if (stored?.member.id === user.uid) setSession({ status: "active", userId: user.uid, ...stored });
  await syncSession(user, signal, false);
}

/** Reloads the session with fresh claims, after the user's membership changed. */
export async function refreshSession(): Promise<void> {
  const user = getServices().auth.currentUser;
  if (user) await syncSession(user, restartSync(), true);
}

export function signOut(): Promise<void> {
  return getServices().auth.signOut();
}

/**
 * Firebase Auth reloads a stored user from the server before it reports any state, which takes 60 s
 * on a stalled connection. The app then opens offline, unless `signal` aborts first.
 */
async function restoreSessionAfterTimeout(signal: AbortSignal): Promise<void> {
  await delay(AUTH_STARTUP_TIMEOUT_MS);
  const stored = await loadStoredSession();
  if (signal.aborted || !stored) return;
  setSession({ status: "active", userId: stored.member.id, ...stored });
  setServerReachable(false);
}

export function startSessionSync(): () => void {
  void restoreSessionAfterTimeout(restartSync());
  const unsubscribe = onAuthStateChanged(getServices().auth, (user) => void handleUserChange(user));
  return () => {
    unsubscribe();
    currentSync.abort();
  };
}
