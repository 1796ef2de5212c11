import { expect, test } from "vitest";

import { emailSchema } from "./validation";

test("an e-mail address of 30 MB is refused without a stack overflow", () => {
  expect(emailSchema.safeParse("a.".repeat(15_000_000)).error?.issues[0]?.code).toBe("too_big");
});
