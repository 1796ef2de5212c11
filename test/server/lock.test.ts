import { runWithLock } from "@bielora/backend/db/lock";
import { getCollection } from "@bielora/backend/db/references";
import { afterEach, expect, test, vi } from "vitest";

import type { SeededCompany } from "../../dev/seed/accounts";
import { createTestCompany } from "../support/backend";

async function readLock(yard: SeededCompany) {
  return (await getCollection(yard, { name: "locks" }).get()).docs[0];
}

async function readExpiryMs(yard: SeededCompany): Promise<number> {
  return (await readLock(yard)).data().expiresAt.getTime();
}

/** Overwriting a held lock makes it count as another process's, so it is not released. */
function leaveForeignLock(yard: SeededCompany, name: string, expiresAt: Date): Promise<void> {
  return runWithLock(yard, name, async () => {
    await (await readLock(yard)).ref.update({ expiresAt });
  });
}

afterEach(() => void vi.useRealTimers());

test("a lease expires within 15 seconds", async () => {
  const yard = await createTestCompany();
  const expiryMs = await runWithLock(yard, "task", () => readExpiryMs(yard));
  expect(expiryMs - Date.now()).toBeLessThanOrEqual(15_000);
});

test("the expired lock of a crashed process is taken over", async () => {
  const yard = await createTestCompany();
  await leaveForeignLock(yard, "task", new Date(0));
  expect(await runWithLock(yard, "task", async () => "result")).toBe("result");
});

test("a long task renews its lock and then releases it", async () => {
  const yard = await createTestCompany();
  await runWithLock(yard, "task", async () => {
    const firstExpiryMs = await readExpiryMs(yard);
    await expect.poll(() => readExpiryMs(yard), { timeout: 60_000 }).toBeGreaterThan(firstExpiryMs);
  });
  expect(await readLock(yard)).toBeUndefined();
});

test("an operation that times out waiting for a lock fails with server-busy", async () => {
  const yard = await createTestCompany();
  await leaveForeignLock(yard, "invoiceCounter", new Date("2999-01-01"));
  vi.useFakeTimers({ toFake: ["Date"] });
  const clock = setInterval(() => vi.advanceTimersByTime(5000), 100);
  const request = yard.sales.call("invoices", "issueInvoice", { orderId: "a" });
  await expect(request.finally(() => clearInterval(clock))).rejects.toMatchObject({
    code: "server-busy",
  });
});
