import { getErrorDetails } from "@bielora/core/common/errors";
import type { CommandResult } from "@bielora/core/offline/queuedCommand";
import { FirebaseError } from "firebase/app";

import { toDomainError } from "../errors";

/**
 * The rules also deny a valid command when the token has an outdated role, or when a colleague's
 * write lands between the transaction's reads and its commit.
 */
const MAX_DENIED_ATTEMPTS = 4;

/** Every other Firebase error leaves the outcome open, or passes with time. */
const FINAL_ERROR_CODES = ["permission-denied", "invalid-argument", "out-of-range"];

/**
 * Runs `attempt` to a final result. Rejects if the failure is transient, such as a network error
 * or an expired token, so that the command stays pending.
 */
export async function settleCommand(
  attempt: () => Promise<CommandResult>,
  refreshToken: () => Promise<void>,
): Promise<CommandResult> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    try {
      return await attempt();
    } catch (error) {
      const firebaseCode = error instanceof FirebaseError ? error.code : null;
      if (firebaseCode && !FINAL_ERROR_CODES.includes(firebaseCode)) throw error;
      if (firebaseCode !== "permission-denied" || attemptNumber === MAX_DENIED_ATTEMPTS) {
        return { status: "rejected", error: getErrorDetails(toDomainError(error)) };
      }
    }
    await refreshToken();
  }
}
