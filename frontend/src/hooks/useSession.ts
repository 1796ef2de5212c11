import { hasPermission, type Permission } from "@bielora/core/access/permissions";

import { type ActiveSession, requireActiveSession, useSessionStore } from "../store/session";

/** For components inside the signed-in layout, which renders only while the session is active. */
export function useSession(): ActiveSession {
  return requireActiveSession(useSessionStore());
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useSession().member.role, permission);
}
