import { renderHook } from "@testing-library/react-native";

import { useSyncSummary } from "./useSyncSummary";
import { setLanguage } from "../../../i18n/i18n";
import { useOfflineStore } from "../../../store/offlineState";

jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("firebase/firestore", () => ({}));
jest.mock("../../../hooks/useSession", () => ({
  useSession: () => ({ company: { currency: "EUR", timeZone: "Europe/Berlin" } }),
}));

test("full device storage is reported as a warning", () => {
  setLanguage("en");
  useOfflineStore.setState({
    statuses: { parts: { isComplete: true, isStorageFull: true, progress: null } },
  });

  const { result } = renderHook(useSyncSummary);

  expect(result.current).toMatchObject({
    message: expect.stringContaining("full"),
    tone: "warning",
  });
});
