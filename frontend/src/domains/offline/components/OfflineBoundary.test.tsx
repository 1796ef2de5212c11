import { buildNewPart } from "@bielora/core/stock/newPart";
import { PARTS } from "@bielora/core/stock/part";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { Text } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { OfflineBoundary } from "./OfflineBoundary";
import { usePartSearch } from "../../../hooks/usePartSearch";
import { useConnectivityStore } from "../../../store/connectivity";
import { submitCommand } from "../../../store/offline";
import { useSessionStore } from "../../../store/session";
import { LIGHT_THEME } from "../../../theme/theme";

const WAIT_OPTIONS = { timeout: 50_000 };

const mockEntries = new Map<string, string>();
/** Android's default limits, in characters. */
const mockLimits = { value: 2_000_000, total: 6_000_000 };
let mockParts: object[] = [];

function mockGetSize(entries: Map<string, string>): number {
  return [...entries].reduce((size, [key, value]) => size + key.length + value.length, 0);
}

jest.mock("@react-native-async-storage/async-storage", () => ({
  getAllKeys: async () => [...mockEntries.keys()],
  multiGet: async (keys: string[]) => keys.map((key) => [key, mockEntries.get(key)]),
  multiRemove: async (keys: string[]) => keys.forEach((key) => mockEntries.delete(key)),
  async multiSet(entries: [string, string][]) {
    if (entries.some(([, value]) => value.length > mockLimits.value))
      throw new Error("Row too big");
    if (mockGetSize(new Map([...mockEntries, ...entries])) > mockLimits.total)
      throw new Error("SQLITE_FULL");
    for (const [key, value] of entries) mockEntries.set(key, value);
  },
}));
jest.mock("../../../services/offline/syncServer", () => ({
  createSyncServer: () => ({
    watchChanges({ collectionName, onSnapshot }) {
      onSnapshot({
        changedRecords: collectionName === "parts" ? mockParts : [],
        size: 0,
        isCurrent: true,
      });
      return () => {};
    },
  }),
}));
jest.mock("../../stock/hooks/usePreparedStockNumbers", () => ({ usePreparedStockNumbers() {} }));
jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-router", () => ({}));

function PartCount() {
  const { data, totalCount } = usePartSearch("");
  return data && <Text testID="part-count">{totalCount}</Text>;
}

/** Returns the number of parts that the list opens with. */
async function startApp({ isOnline }: { isOnline: boolean }): Promise<number> {
  useConnectivityStore.setState({ hasNetwork: isOnline });
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <OfflineBoundary>
        <PartCount />
      </OfflineBoundary>
    </ThemeProvider>,
  );
  return (await screen.findByTestId("part-count", {}, WAIT_OPTIONS)).props.children;
}

function restartOffline(): Promise<number> {
  screen.unmount();
  return startApp({ isOnline: false });
}

async function downloadParts(partCount: number): Promise<void> {
  const origin = { companyId: "company", actorId: "user", moveId: "move", now: new Date() };
  mockParts = range(partCount).map(
    (index) =>
      buildNewPart({ sku: `P${index}`, quantity: 5, fields: { title: "Alternator" } }, origin).part,
  );
  await startApp({ isOnline: true });
}

async function decreaseQuantitiesOffline(partIds: string[]): Promise<void> {
  await act(async () => useConnectivityStore.setState({ hasNetwork: false }));
  for (const partId of partIds) {
    await act(() => submitCommand("adjustQuantity", { partId, delta: -1, reason: "adjust" }));
  }
}

beforeEach(() => {
  mockEntries.clear();
  useSessionStore.setState({
    status: "active",
    userId: "user",
    member: { companyId: "company", role: "operator" },
    company: { id: "company", currency: "EUR", timeZone: "UTC" },
  });
});

test("40,000 parts on 6 MB of storage restart offline as a partial list with every edit", async () => {
  await downloadParts(40_000);
  await screen.findByText("This device’s storage is full", {}, WAIT_OPTIONS);
  await decreaseQuantitiesOffline(["P0", "P20000", "P39999"]);

  const partCount = await restartOffline();

  expect(partCount).toBeGreaterThan(10_000);
  expect(partCount).toBeLessThan(40_000);
  expect(screen.getByText("Offline · 3 changes waiting · Lists are partial")).toBeVisible();
});

test("an edit evicts cached parts when it does not fit", async () => {
  await downloadParts(100);
  await waitFor(
    () => expect([...mockEntries.keys()].join()).toContain(`${PARTS.name}/0`),
    WAIT_OPTIONS,
  );
  mockEntries.set("other", "x".repeat(mockLimits.total - mockGetSize(mockEntries)));

  await decreaseQuantitiesOffline(["P0"]);

  const keys = [...mockEntries.keys()];
  expect(keys.filter((key) => key.startsWith("queue/"))).toHaveLength(1);
  expect(keys.join()).not.toContain(`${PARTS.name}/0`);
});
