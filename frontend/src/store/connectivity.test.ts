import NetInfo from "@react-native-community/netinfo";
import { waitFor } from "@testing-library/react-native";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { AppState } from "react-native";

import { startConnectivityMonitor, useConnectivityStore } from "./connectivity";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("firebase/firestore", () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));
jest.mock("../services/services", () => ({ getServices: () => ({}) }));

function returnToForeground(): void {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener("active");
}

beforeEach(() => {
  jest.clearAllMocks();
  startConnectivityMonitor();
});

test("returning to the foreground refreshes the network state", () => {
  returnToForeground();

  expect(NetInfo.refresh).toHaveBeenCalled();
});

test("returning to the foreground reconnects to an unreachable server", async () => {
  useConnectivityStore.setState({ isServerReachable: false });
  returnToForeground();

  await waitFor(() => expect(enableNetwork).toHaveBeenCalled());
});

test("returning to the foreground keeps a working connection", () => {
  useConnectivityStore.setState({ isServerReachable: true });
  returnToForeground();

  expect(disableNetwork).not.toHaveBeenCalled();
});
