import { LocalView } from "@bielora/core/offline/localView";
import { Replica } from "@bielora/core/offline/replica";
import { PARTS } from "@bielora/core/stock/part";
import { renderHook } from "@testing-library/react-native";
import { noop } from "es-toolkit";

import { useCommandSubject } from "./useCommandSubject";
import { publishDatabaseState, useOfflineStore } from "../../../store/offlineState";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({}));

const COMMAND = {
  type: "adjustQuantity",
  input: { partId: "KT-1", delta: -1, reason: "adjust" },
  status: "rejected",
  error: { code: "not-found" },
  writes: [],
};

function publishPart(status: string): void {
  const replica = new Replica(PARTS.name, noop);
  replica.mergeRecords([{ id: "KT-1", sku: "KT-1", title: "Alternator", status }]);
  const view = new LocalView(() => replica);
  const getStatuses = () => ({ [PARTS.name]: { isComplete: true } });
  const database = { view, getStatuses };
  useOfflineStore.setState({ database });
  publishDatabaseState(database, [PARTS.name]);
}

test.each([
  { status: "active", isAvailable: true },
  { status: "deleted", isAvailable: false },
])(
  "a part with status $status is named, with isAvailable $isAvailable",
  ({ status, isAvailable }) => {
    publishPart(status);
    const { result } = renderHook(() => useCommandSubject(COMMAND));
    expect(result.current).toEqual({ name: "Alternator · KT-1", isAvailable });
  },
);
