import { onAuthStateChanged } from "firebase/auth";

import { useConnectivityStore } from "./connectivity";
import { useSessionStore } from "./session";
import { startSessionSync } from "./sessionSync";

jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("firebase/auth", () => ({ onAuthStateChanged: jest.fn() }));
jest.mock("firebase/firestore", () => ({}));
jest.mock("firebase/functions", () => ({}));
jest.mock("../services/services", () => ({ getServices: () => ({}) }));
jest.mock("../services/storage/cacheStorage", () => ({ clearCache: jest.fn() }));
jest.mock("../services/storage/sessionStorage", () => ({
  loadStoredSession: async () => ({ member: { id: "user" }, company: { country: "IE" } }),
  storeSession: jest.fn(),
}));
jest.useFakeTimers();

beforeEach(() => {
  useSessionStore.setState({ status: "loading" }, true);
  startSessionSync();
});

test("the stored session opens offline while Firebase Auth waits on a stalled connection", async () => {
  await jest.runAllTimersAsync();

  expect(useSessionStore.getState()).toMatchObject({ status: "active", userId: "user" });
  expect(useConnectivityStore.getState().isServerReachable).toBe(false);
});

test("the stored session stays closed once Firebase Auth has reported no user", async () => {
  const [, reportUser] = onAuthStateChanged.mock.lastCall;
  reportUser(null);
  await jest.runAllTimersAsync();

  expect(useSessionStore.getState()).toEqual({ status: "signedOut" });
});
