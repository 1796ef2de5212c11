import { router } from "expo-router";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";

import { authorizeConnection } from "./authorizeConnection";

jest.mock("expo-router", () => ({ router: { navigate: jest.fn() } }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("../../../services/callOperation", () => ({
  callOperation: async () => ({
    authorizationUrl: "https://provider.example/consent",
    returnUrl: "bielora://channels/authorize",
  }),
}));

const REDIRECT = { type: "success", url: "bielora://channels/authorize?state=s&code=v%5E1%23x" };

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test("iOS opens the return route with the redirect's query", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  openAuthSessionAsync.mockResolvedValue(REDIRECT);
  await authorizeConnection("channel");
  expect(router.navigate).toHaveBeenCalledWith("/channels/authorize?state=s&code=v%5E1%23x");
});

test("Android leaves the redirect to the router's deep link handling", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  openAuthSessionAsync.mockResolvedValue(REDIRECT);
  await authorizeConnection("channel");
  expect(router.navigate).not.toHaveBeenCalled();
});

test("closing the browser stays on the current screen", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
  await authorizeConnection("channel");
  expect(router.navigate).not.toHaveBeenCalled();
});
