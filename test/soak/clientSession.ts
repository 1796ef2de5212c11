import { randomUUID } from "node:crypto";

import { createRecordConverter, getCollectionPath } from "@bielora/core/common/collection";
import { DomainError } from "@bielora/core/common/errors";
import { FUNCTIONS_REGION } from "@bielora/core/common/region";
import type { OperationCaller } from "@bielora/core/contracts";
import type { SyncServer } from "@bielora/core/offline/ports";
import type { DeviceScope } from "@bielora/core/offline/queuedCommand";
import { runCommandTransaction } from "@bielora/frontend/src/services/offline/commandTransaction";
import { settleCommand } from "@bielora/frontend/src/services/offline/settleCommand";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword, type User } from "firebase/auth";
import {
  collection,
  type CollectionReference,
  connectFirestoreEmulator,
  doc,
  type Firestore,
  getDocFromServer,
  getFirestore,
} from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions, httpsCallable } from "firebase/functions";

import { watchChanges } from "./listener";
import type { LossyNetwork } from "./lossyNetwork";
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from "../../dev/endpoints";
import type { Account } from "../../dev/seed/accounts";
import { BASE_PORT, ENDPOINTS } from "../support/stack";

/** A signed-in instance of the client SDK, which is subject to the security rules. */
export interface ClientSession {
  account: Account;
  scope: DeviceScope;
  user: User;
  firestore: Firestore;
  call: OperationCaller;
  getCollection(definition: { name: string }): CollectionReference;
}

export async function signIn(account: Account, network: LossyNetwork): Promise<ClientSession> {
  const app = initializeApp({ apiKey: "local", projectId: PROJECT_ID }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  const ports = getPorts(BASE_PORT);
  connectAuthEmulator(auth, ENDPOINTS.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, ports.firestore);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
  const { user } = await signInWithEmailAndPassword(auth, account.email, account.password);
  const scope = { userId: account.userId, companyId: account.token.companyId! };

  async function callOnce(callableName: string, operation: string, input: unknown) {
    try {
      return (await httpsCallable(functions, callableName)({ operation, input })).data;
    } catch (error) {
      throw error.details ? new DomainError(error.details.code, error.details.params) : error;
    }
  }

  return {
    account,
    scope,
    user,
    firestore,
    call: (...request) => network.sendWithRetries(() => callOnce(...request)),
    getCollection: (definition) =>
      collection(firestore, getCollectionPath(scope.companyId, definition)).withConverter(
        createRecordConverter(),
      ),
  };
}

/** The app's `SyncServer` has one global session, so ten clients in one process need this one. */
export function createSyncServer(session: ClientSession, network: LossyNetwork): SyncServer {
  return {
    watchChanges: (listener) => watchChanges(session.account, listener),
    listChanges: (request) => session.call("offline", "listChanges", request),
    fetchRecord: async (name, id) =>
      (await getDocFromServer(doc(session.getCollection({ name }), id))).data() ?? null,
    sendCommand: (command) =>
      network.sendOnce(() =>
        settleCommand(
          () => runCommandTransaction(session.firestore, session.scope, command),
          async () => void (await session.user.getIdToken(true)),
        ),
      ),
  };
}
