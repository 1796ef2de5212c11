import { FirebaseError } from "firebase/app";

import { settleCommand } from "./settleCommand";

function createFailingAttempt(code: string) {
  return jest.fn().mockRejectedValue(new FirebaseError(code, code));
}

test.each(["unavailable", "unauthenticated", "aborted", "auth/network-request-failed"])(
  "the error %s leaves the command pending",
  async (code) => {
    await expect(settleCommand(createFailingAttempt(code), jest.fn())).rejects.toMatchObject({
      code,
    });
  },
);

test("a denial that outlasts a token refresh rejects the command", async () => {
  const refreshToken = jest.fn();

  const result = await settleCommand(createFailingAttempt("permission-denied"), refreshToken);

  expect(refreshToken).toHaveBeenCalled();
  expect(result).toEqual({ status: "rejected", error: { code: "permission-denied", params: {} } });
});

test("a denial leaves the command pending when the token cannot be refreshed", async () => {
  const settlement = settleCommand(
    createFailingAttempt("permission-denied"),
    createFailingAttempt("auth/user-token-expired"),
  );

  await expect(settlement).rejects.toMatchObject({ code: "auth/user-token-expired" });
});
