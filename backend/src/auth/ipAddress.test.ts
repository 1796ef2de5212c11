import { expect, test } from "vitest";

import { getClientIpAddress } from "./ipAddress";

test.each([
  ["ignores the entries that the client sent", "198.51.100.1, 203.0.113.7", "203.0.113.7"],
  [
    "reduces an IPv6 address to its /64 network",
    "2001:db8:1:2:aaaa:bbbb:cccc:dddd",
    "2001:db8:1:2::",
  ],
  ["keeps IPv4-mapped addresses distinct", "::ffff:203.0.113.7", "203.0.113.7"],
  ["falls back to the socket's address", undefined, "192.0.2.1"],
  ["accepts a malformed entry", "not an address", "unknown"],
])("getClientIpAddress %s", (_description, forwardedFor, expected) => {
  const request = {
    headers: { "x-forwarded-for": forwardedFor },
    socket: { remoteAddress: "192.0.2.1" },
  };
  expect(getClientIpAddress(request)).toBe(expected);
});
