import { GrpcStatus } from "firebase-admin/firestore";
import { expect, test, vi } from "vitest";

import { createTestDependencies } from "../support/backend";

const { firestore } = createTestDependencies();

function createUpdateThatFailsOnce(message: string) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return vi.fn().mockRejectedValueOnce(error).mockResolvedValue("committed");
}

test("a transaction that the emulator closed is retried", async () => {
  const update = createUpdateThatFailsOnce("3 INVALID_ARGUMENT: Transaction is invalid or closed.");
  await expect(firestore.runTransaction(update)).resolves.toBe("committed");
});

test("another invalid argument is not retried", async () => {
  const update = createUpdateThatFailsOnce("3 INVALID_ARGUMENT: Document is too large.");
  await expect(firestore.runTransaction(update)).rejects.toThrow("too large");
});
