import {
  DomainError,
  type ErrorCode,
  type ErrorDetails,
  isErrorCode,
} from "@bielora/core/common/errors";

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  "permission-denied": "permission-denied",
  unauthenticated: "unauthenticated",
  unavailable: "connection-required",
  "deadline-exceeded": "connection-required",
  "functions/unauthenticated": "unauthenticated",
  "functions/unavailable": "connection-required",
  "functions/deadline-exceeded": "connection-required",
  "auth/network-request-failed": "connection-required",
  "auth/invalid-credential": "wrong-credentials",
  "auth/user-not-found": "wrong-credentials",
  "auth/wrong-password": "wrong-credentials",
  "auth/invalid-email": "invalid-email",
  "auth/email-already-in-use": "email-in-use",
  "auth/too-many-requests": "sign-in-throttled",
  "auth/user-disabled": "unauthenticated",
  "auth/user-token-expired": "unauthenticated",
  "auth/invalid-user-token": "unauthenticated",
  "auth/invalid-refresh-token": "unauthenticated",
};

interface FirebaseErrorShape {
  code?: string;
  message?: string;
  details?: Partial<ErrorDetails>;
}

/** Maps anything thrown by the app or a Firebase SDK to a translatable error. */
export function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  const { code = "", message = "", details } = (error ?? {}) as FirebaseErrorShape;
  if (isErrorCode(details?.code)) return new DomainError(details.code, details.params);
  // The Functions SDK reports a failed fetch as `internal`, with HTTP status 0 in the message.
  if (code === "functions/internal" && message.endsWith("[0]")) {
    return new DomainError("connection-required");
  }
  const mappedCode = ERROR_CODE_BY_FIREBASE_CODE[code];
  if (!mappedCode) console.error("Unexpected error:", error);
  return new DomainError(mappedCode ?? "unexpected");
}
