import { GrpcStatus } from "firebase-admin/firestore";

export class LockTimeoutError extends Error {
  constructor(lockName: string) {
    super(`Timed out waiting for the lock "${lockName}"`);
    this.name = "LockTimeoutError";
  }
}

/** True for a lock timeout, or a transaction that Firestore aborted. The caller may try again. */
export function isContentionError(error: unknown): boolean {
  return (
    error instanceof LockTimeoutError || (error as { code?: unknown }).code === GrpcStatus.ABORTED
  );
}
