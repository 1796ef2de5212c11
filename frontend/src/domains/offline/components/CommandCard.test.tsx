import { LocalView } from "@bielora/core/offline/localView";
import { Replica } from "@bielora/core/offline/replica";
import { PARTS } from "@bielora/core/stock/part";
import { renderAsync, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { ThemeProvider } from "react-native-paper";

import { CommandCard } from "./CommandCard";
import { publishDatabaseState, useOfflineStore } from "../../../store/offlineState";
import { LIGHT_THEME } from "../../../theme/theme";

jest.mock("@react-native-async-storage/async-storage", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-router", () => ({}));
jest.mock("firebase/auth", () => ({}));
jest.mock("firebase/firestore", () => ({}));
jest.mock("firebase/functions", () => ({}));
jest.mock("../../../hooks/useSession", () => ({
  useSession: () => ({ company: { currency: "EUR", timeZone: "Europe/Berlin" } }),
}));
jest.useFakeTimers();

const CONFLICTING_EDIT = {
  id: "edit",
  type: "updatePart",
  input: { partId: "KT-1", expectedVersion: 1, fields: { notes: "Tested" }, typedQuantity: null },
  submittedAt: new Date(),
  status: "rejected",
  error: { code: "version-conflict", params: {} },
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

async function renderConflictingEdit(): Promise<void> {
  await renderAsync(
    <ThemeProvider theme={LIGHT_THEME}>
      <CommandCard command={CONFLICTING_EDIT} />
    </ThemeProvider>,
  );
}

test("a conflicting edit names its part and offers to reopen it", async () => {
  publishPart("active");

  await renderConflictingEdit();

  expect(screen.getByText("Alternator · KT-1")).toBeOnTheScreen();
  expect(screen.getByText(/Changed by someone else/)).toBeOnTheScreen();
  expect(screen.getByText("Reopen")).toBeOnTheScreen();
});

test("a conflicting edit of a deleted part gives the deletion as its reason", async () => {
  publishPart("deleted");

  await renderConflictingEdit();

  expect(screen.getByText("Alternator · KT-1")).toBeOnTheScreen();
  expect(screen.getByText("This record does not exist or was deleted.")).toBeOnTheScreen();
  expect(screen.queryByText("Reopen")).toBeNull();
});
