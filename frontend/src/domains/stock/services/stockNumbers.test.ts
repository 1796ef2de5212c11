import AsyncStorage from "@react-native-async-storage/async-storage";

import { replaceCollidingPrefix, takeStockNumber } from "./stockNumbers";
import { callOperation } from "../../../services/callOperation";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("../../../services/callOperation", () => ({ callOperation: jest.fn() }));
jest.mock("../../../store/offline", () => ({ getLocalRecord: () => null }));
jest.mock("../../../store/session", () => ({
  requireActiveSession: () => ({ company: { id: "company" } }),
}));

const allocatePrefix = callOperation as jest.Mock;

beforeEach(async () => {
  await AsyncStorage.clear();
  allocatePrefix
    .mockReset()
    .mockResolvedValueOnce({ prefix: "AB" })
    .mockResolvedValue({ prefix: "AC" });
});

test("concurrent saves share one prefix and take different numbers", async () => {
  expect(await Promise.all([takeStockNumber(), takeStockNumber()])).toEqual(["AB-0001", "AB-0002"]);
});

test("only the first number needs the server", async () => {
  await takeStockNumber();
  allocatePrefix.mockRejectedValue(new Error("offline"));
  expect(await takeStockNumber()).toBe("AB-0002");
});

test("a device that lost its storage restarts with a new prefix", async () => {
  await takeStockNumber();
  await AsyncStorage.clear();
  expect(await takeStockNumber()).toBe("AC-0001");
});

test("a duplicate of one of the device's numbers gives it a new prefix", async () => {
  await replaceCollidingPrefix(await takeStockNumber());
  expect(await takeStockNumber()).toBe("AC-0001");
});

test("a duplicate of a typed number keeps the prefix", async () => {
  await takeStockNumber();
  await replaceCollidingPrefix("ABS-17");
  expect(await takeStockNumber()).toBe("AB-0002");
});
