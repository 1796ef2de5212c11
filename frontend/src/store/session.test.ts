import { DATA_FORMAT_VERSION } from "@bielora/core/company/company";

import { setSession, useSessionStore } from "./session";

function openCompany(formatVersion: number) {
  const company = { country: "IE", formatVersion };
  setSession({ status: "active", userId: "user", member: { language: "en" }, company });
  return useSessionStore.getState();
}

test("opens a company in the current data format", () => {
  expect(openCompany(DATA_FORMAT_VERSION).status).toBe("active");
});

test("refuses a company in a newer data format", () => {
  expect(openCompany(DATA_FORMAT_VERSION + 1)).toEqual({
    status: "unreachable",
    isAppOutdated: true,
  });
});
