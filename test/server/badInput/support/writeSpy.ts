import { sumBy } from "es-toolkit";
import { WriteBatch } from "firebase-admin/firestore";
import { onTestFinished, vi } from "vitest";

/** Counts this process's Firestore writes, all of which the Admin SDK stages in a `WriteBatch`. */
export function spyOnWrites(): { getWriteCount(): number } {
  const spies = ["create", "set", "update", "delete"].map((method) =>
    vi.spyOn(WriteBatch.prototype, method),
  );
  onTestFinished(() => spies.forEach((spy) => spy.mockRestore()));
  return { getWriteCount: () => sumBy(spies, (spy) => spy.mock.calls.length) };
}
