import { DomainError, type ErrorCode, getErrorDetails } from "@bielora/core/common/errors";
import { type CallableName, CONTRACTS } from "@bielora/core/contracts";
import { mapValues } from "es-toolkit";
import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  type HttpsFunction,
  onCall,
} from "firebase-functions/https";

import type { TokenClaims } from "../auth/context";
import { getClientIpAddress } from "../auth/ipAddress";
import type { DependenciesProvider } from "../dependencies";
import { dispatchOperation } from "./dispatchOperation";

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: "unauthenticated",
  "permission-denied": "permission-denied",
  "not-found": "not-found",
  "invalid-input": "invalid-argument",
  "rate-limited": "resource-exhausted",
  "server-busy": "aborted",
};

function getTokenClaims({ auth }: CallableRequest): TokenClaims | null {
  if (!auth) return null;
  return {
    userId: auth.uid,
    authTime: auth.token.auth_time,
    signInProvider: auth.token.firebase.sign_in_provider,
    companyId: auth.token.companyId,
    role: auth.token.role,
  };
}

export function createCallables(
  getDependencies: DependenciesProvider,
): Record<CallableName, HttpsFunction> {
  return mapValues(CONTRACTS, (_contract, callableName) =>
    onCall(async (request) => {
      const context = {
        ...getDependencies(),
        token: getTokenClaims(request),
        ipAddress: getClientIpAddress(request.rawRequest),
      };
      try {
        return await dispatchOperation(context, callableName, request.data);
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        const status = STATUS_BY_ERROR_CODE[error.code] ?? "failed-precondition";
        throw new HttpsError(status, error.code, getErrorDetails(error));
      }
    }),
  );
}
