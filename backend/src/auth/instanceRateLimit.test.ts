import { expect, test } from "vitest";

import { createInstanceRateLimiter } from "./instanceRateLimit";

test.each([
  { subject: "a", timeMs: 999, expected: false },
  { subject: "b", timeMs: 999, expected: true },
  { subject: "a", timeMs: 1000, expected: true },
])("after a's limit, a request by $subject at $timeMs ms gives $expected", (row) => {
  const tryRequest = createInstanceRateLimiter({ maxCount: 1, windowMs: 1000 });
  tryRequest("a", new Date(0));
  expect(tryRequest(row.subject, new Date(row.timeMs))).toBe(row.expected);
});
