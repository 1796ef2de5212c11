import { type Session, useSessionStore } from "../../../store/session";

/** Resolves once the session has left `status`, so that a form stays busy until its screen closes. */
export function waitForSessionChange(status: Session["status"]): Promise<void> {
  if (useSessionStore.getState().status !== status) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = useSessionStore.subscribe((session) => {
      if (session.status === status) return;
      unsubscribe();
      resolve();
    });
  });
}
