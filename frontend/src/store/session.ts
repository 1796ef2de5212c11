import { getMemberLanguage, type Member } from "@bielora/core/access/member";
import { type Company, DATA_FORMAT_VERSION } from "@bielora/core/company/company";
import { create } from "zustand";

import { getDeviceLanguage, setLanguage } from "../i18n/i18n";

export interface ActiveSession {
  status: "active";
  userId: string;
  member: Member;
  company: Company;
}

export type Session =
  | { status: "loading" }
  | { status: "signedOut" }
  /** Signed in, but the company is neither cached nor reachable, or needs a newer release. */
  | { status: "unreachable"; isAppOutdated?: boolean }
  | { status: "noCompany"; email: string }
  | ActiveSession;

export const useSessionStore = create<Session>(() => ({ status: "loading" }));

export function setSession(session: Session): void {
  setLanguage(
    session.status === "active"
      ? getMemberLanguage(session.member, session.company)
      : getDeviceLanguage(),
  );
  // An installed app must not misread newer records, or replay its queue against them.
  const isAppOutdated =
    session.status === "active" && session.company.formatVersion > DATA_FORMAT_VERSION;
  useSessionStore.setState(
    isAppOutdated ? { status: "unreachable", isAppOutdated } : session,
    true,
  );
}

export function requireActiveSession(session: Session = useSessionStore.getState()): ActiveSession {
  if (session.status !== "active") {
    throw new Error(`Expected session status "active", got "${session.status}"`);
  }
  return session;
}
