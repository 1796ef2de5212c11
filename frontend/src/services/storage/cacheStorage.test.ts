import AsyncStorage from "@react-native-async-storage/async-storage";
import { range } from "es-toolkit";
import { Image } from "expo-image";

import { clearCache } from "./cacheStorage";
import { queueStorage } from "./queueStorage";
import {
  MAX_SNAPSHOT_COUNT,
  MAX_SNAPSHOT_LENGTH,
  readSnapshot,
  writeSnapshot,
} from "./snapshotCache";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));

beforeEach(async () => {
  await clearCache();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

test("a snapshot keeps its dates", async () => {
  await writeSnapshot("orders", [{ createdAt: new Date(5) }]);

  expect(await readSnapshot("orders")).toEqual([{ createdAt: new Date(5) }]);
});

test("the least recently written snapshot is evicted", async () => {
  for (const index of [...range(MAX_SNAPSHOT_COUNT), 0, MAX_SNAPSHOT_COUNT]) {
    await writeSnapshot(`key${index}`, index);
  }

  expect([await readSnapshot("key0"), await readSnapshot("key1")]).toEqual([0, undefined]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(MAX_SNAPSHOT_COUNT);
});

test("an oversized snapshot is not stored", async () => {
  await writeSnapshot("orders", "x".repeat(MAX_SNAPSHOT_LENGTH));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("clearCache removes snapshots and downloaded photos, but not unsent commands", async () => {
  await writeSnapshot("orders", []);
  await queueStorage.setEntries([["command", "{}"]]);

  await clearCache();

  expect(await AsyncStorage.getAllKeys()).toEqual(["queue/command"]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("clearCache cancels a snapshot write in progress", async () => {
  await Promise.all([writeSnapshot("orders", []), clearCache()]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
