import type { Role } from "@bielora/core/access/permissions";
import { LocalDatabase } from "@bielora/core/offline/localDatabase";
import { type DeviceScope, getCommandPhotoIds } from "@bielora/core/offline/queuedCommand";
import { getReplicatedCollectionNames } from "@bielora/core/offline/replicatedCollections";
import { randomUUID } from "expo-crypto";

import { selectIsOnline, useConnectivityStore } from "./connectivity";
import { publishDatabaseState, useOfflineStore } from "./offlineState";
import { loadLocalPhotos, releaseLocalPhotos, usePhotoFileStore } from "./photos";
import { useSessionStore } from "./session";
import { createSyncServer } from "../services/offline/syncServer";
import { cacheBackend, IS_QUOTA_SHARED } from "../services/storage/cacheBackend";
import { queueStorage } from "../services/storage/queueStorage";
import { runWithLock, watchQueueStorage } from "../services/storage/tabs";

function logStorageFailure(error: unknown): void {
  console.warn("Could not access offline storage:", error);
}

function openDatabase(scope: DeviceScope, role: Role): LocalDatabase {
  const database = new LocalDatabase({
    scope,
    collectionNames: getReplicatedCollectionNames(role),
    server: createSyncServer(scope),
    cacheStorage: cacheBackend,
    queueStorage,
    isQuotaShared: IS_QUOTA_SHARED,
    runWithLock,
    generateId: randomUUID,
    onChange(changedCollectionNames) {
      publishDatabaseState(database, changedCollectionNames);
      const committed = database.view.commands.filter(({ status }) => status === "committed");
      releaseLocalPhotos(scope, committed.flatMap(getCommandPhotoIds)).catch(logStorageFailure);
    },
  });
  return database;
}

/** Opens the user's offline data and keeps it synchronized. Returns the function that stops it. */
export function startOfflineRuntime(scope: DeviceScope, role: Role): () => void {
  const database = openDatabase(scope, role);
  useOfflineStore.setState({ database });

  const loadPhotos = (): Promise<void> => loadLocalPhotos(scope, database.view.commands);
  database.waitUntilLoaded().then(loadPhotos).catch(logStorageFailure);
  void database.setOnline(selectIsOnline(useConnectivityStore.getState()));

  const unsubscribers = [
    useConnectivityStore.subscribe((state, previous) => {
      const isOnline = selectIsOnline(state);
      if (isOnline !== selectIsOnline(previous)) void database.setOnline(isOnline);
    }),
    // Sign-out clears the cache before React unmounts the app, so writes must stop right here.
    useSessionStore.subscribe((session) => {
      if (session.status !== "active") database.close();
    }),
    watchQueueStorage(() => database.reloadCommands().then(loadPhotos).catch(logStorageFailure)),
  ];

  return () => {
    for (const unsubscribe of unsubscribers) unsubscribe();
    database.close();
    useOfflineStore.setState(useOfflineStore.getInitialState());
    usePhotoFileStore.setState({}, true);
  };
}
