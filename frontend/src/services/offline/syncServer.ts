import { defineCollection } from "@bielora/core/common/collection";
import type { SyncServer } from "@bielora/core/offline/ports";
import { type DeviceScope, getCommandPhotoIds } from "@bielora/core/offline/queuedCommand";
import type { ReplicatedRecord } from "@bielora/core/offline/replicatedCollections";
import { getDocFromServer, limit, onSnapshot, query } from "firebase/firestore";

import { callOperation } from "../callOperation";
import { buildQuery, getRecordReference } from "../firestore";
import { getServices } from "../services";
import { runCommandTransaction } from "./commandTransaction";
import { uploadPhotos } from "./localPhotos";
import { settleCommand } from "./settleCommand";

async function refreshToken(userId: string): Promise<void> {
  const user = getServices().auth.currentUser;
  // After a sign-out the command must wait for its author instead of being rejected.
  if (user?.uid !== userId) throw new Error(`User ${userId} is no longer signed in`);
  await callOperation("access", "refreshClaims", {});
  await user.getIdToken(true);
}

export function createSyncServer(scope: DeviceScope): SyncServer {
  const { companyId, userId } = scope;
  return {
    watchChanges(listener) {
      const changes = buildQuery(companyId, {
        collection: defineCollection<ReplicatedRecord>(listener.collectionName),
        where: [["updatedAt", ">", new Date(listener.sinceMs)]],
        orderBy: ["updatedAt", "desc"],
      });
      return onSnapshot(
        query(changes, limit(listener.limit)),
        { includeMetadataChanges: true },
        (snapshot) =>
          listener.onSnapshot({
            changedRecords: snapshot
              .docChanges()
              .filter((change) => change.type !== "removed")
              .map((change) => change.doc.data()),
            size: snapshot.size,
            isCurrent: !snapshot.metadata.fromCache,
          }),
        listener.onError,
      );
    },

    listChanges: (request) => callOperation("offline", "listChanges", request),

    async fetchRecord(collectionName, id) {
      const collection = defineCollection<ReplicatedRecord>(collectionName);
      return (await getDocFromServer(getRecordReference(companyId, collection, id))).data() ?? null;
    },

    sendCommand: (command) =>
      settleCommand(
        async () => {
          await uploadPhotos(scope, getCommandPhotoIds(command));
          return runCommandTransaction(getServices().firestore, scope, command);
        },
        () => refreshToken(userId),
      ),
  };
}
