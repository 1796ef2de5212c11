import { Firestore, Query } from "firebase-admin/firestore";
import { expect, onTestFinished, test, vi } from "vitest";

import { createSyncFixture } from "./support/syncFixture";
import { spyOnWrites } from "../badInput/support/writeSpy";

const fixture = await createSyncFixture();
const channels = [
  await fixture.addChannel(),
  await fixture.addChannel(),
  await fixture.addChannel(),
];
await fixture.addPart();

test("an idle sweep writes nothing", async () => {
  const { getWriteCount } = spyOnWrites();
  fixture.advanceSeconds(60);
  await fixture.runSweep();
  expect(getWriteCount()).toBe(0);
});

test("an idle sweep runs three queries, and reads the company and each connection", async () => {
  const runQuery = vi.spyOn(Query.prototype, "get");
  const readDocument = vi.spyOn(Firestore.prototype, "getAll");
  onTestFinished(() => [runQuery, readDocument].forEach((spy) => spy.mockRestore()));
  await fixture.runSweep();
  expect(runQuery).toHaveBeenCalledTimes(3);
  expect(readDocument).toHaveBeenCalledTimes(1 + channels.length);
});

test("an idle sweep updates a last sync time that is 10 minutes old", async () => {
  fixture.advanceSeconds(600);
  await fixture.runSweep();
  expect((await channels[0].readChannel()).lastSyncAt).toEqual(fixture.yard.getNow());
});
