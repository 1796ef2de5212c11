import { Replica } from "@bielora/core/offline/replica";
import { ReplicaStorage } from "@bielora/core/offline/replicaStorage";
import { noop, range } from "es-toolkit";
import { beforeAll, expect, test, vi } from "vitest";

import { buildPart } from "./support/device";
import { createMemoryStorage } from "./support/memoryStorage";

const SCOPE = { userId: "user", companyId: "company" };
/** Three batches of chunks. */
const STORED_PARTS = range(4050).map((index) => buildPart(`P${index}`, 1));

const entries = new Map<string, string>();
const { signal } = new AbortController();

beforeAll(async () => {
  const replica = new Replica("parts", noop);
  replica.mergeRecords(STORED_PARTS);
  await new ReplicaStorage(replica, createMemoryStorage(entries), SCOPE).saveReplica(signal);
});

test("a replica of several batches loads in its stored order", async () => {
  const replica = new Replica("parts", noop);

  await new ReplicaStorage(replica, createMemoryStorage(entries), SCOPE).loadReplica(signal);

  expect(replica.records.map(({ id }) => id)).toEqual(STORED_PARTS.map(({ id }) => id));
});

test("the second batch is requested before the first is indexed", async () => {
  const storage = createMemoryStorage(entries);
  const getValues = vi.spyOn(storage, "getValues");
  const indexRecords = vi.fn();

  await new ReplicaStorage(new Replica("parts", indexRecords), storage, SCOPE).loadReplica(signal);

  const [_manifestOrder, _firstBatchOrder, secondBatchOrder] = getValues.mock.invocationCallOrder;
  expect(secondBatchOrder).toBeLessThan(indexRecords.mock.invocationCallOrder[0]);
});
