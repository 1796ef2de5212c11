import { useSessionStore } from "../../../store/session";

/** Resolves once the session has loaded for the new user, so the form stays busy until it closes. */
export function waitForSignIn(): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = useSessionStore.subscribe(resolveIfSignedIn);
    function resolveIfSignedIn(): void {
      if (useSessionStore.getState().status === "signedOut") return;
      unsubscribe();
      resolve();
    }
    resolveIfSignedIn();
  });
}
