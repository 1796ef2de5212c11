import { formatLabelPayload } from "@bielora/core/labels/labelPayload";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";

import { ShelveTask } from "./ShelveTask";
import "../../../i18n/i18n";
import { findRecord, submitCommand } from "../../../store/offline";
import { LIGHT_THEME } from "../../../theme/theme";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("./CameraScanner", () => {
  const { View } = jest.requireActual("react-native");
  return { CameraScanner: (props: object) => <View testID="camera" {...props} /> };
});
jest.mock("../../../components/layout/Screen", () => ({
  Screen: jest.requireActual("react-native").View,
}));
jest.mock("../../../components/ui/RecordList", () => ({ RecordList: () => null }));
jest.mock("../../../hooks/usePartSearch", () => ({
  usePartFacets: () => ({ locations: ["A-1", "B-2"] }),
}));
jest.mock("../../../store/offline", () => ({ findRecord: jest.fn(), submitCommand: jest.fn() }));

const PART = { id: "00731", location: "" };

/** Renders the task with record lookups that stay pending until the returned function is called. */
function renderTask() {
  let resolveLookups: () => void;
  const lookups = new Promise<void>((resolve) => (resolveLookups = resolve));
  (submitCommand as jest.Mock).mockClear();
  (findRecord as jest.Mock).mockImplementation(async (_collection, id) => {
    await lookups;
    return id === PART.id ? PART : null;
  });
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <ShelveTask taskSwitch={null} />
    </ThemeProvider>,
  );
  return () => act(async () => resolveLookups());
}

async function scanWithCamera(code: string) {
  await act(async () => fireEvent(screen.getByTestId("camera"), "scan", code));
}

function getBinLabel(location: string) {
  return formatLabelPayload({ kind: "bin", location });
}

function expectMoveTo(location: string) {
  expect((submitCommand as jest.Mock).mock.calls).toEqual([
    ["patchPart", { partId: PART.id, changes: { location } }],
  ]);
}

test("a part moves to the bin whose name was still being looked up", async () => {
  const finishLookups = renderTask();
  for (const code of [getBinLabel("A-1"), "b-2", PART.id]) await scanWithCamera(code);
  await finishLookups();
  expectMoveTo("B-2");
});

test("a part does not move to a bin that was scanned during its lookup", async () => {
  const finishLookups = renderTask();
  for (const code of [getBinLabel("A-1"), PART.id, getBinLabel("B-2")]) await scanWithCamera(code);
  await finishLookups();
  expectMoveTo("A-1");
});

test("a camera scan keeps a partly typed code", async () => {
  renderTask();
  fireEvent.changeText(screen.getByRole("searchbox"), "007");
  await scanWithCamera(getBinLabel("A-1"));
  expect(screen.getByRole("searchbox")).toHaveDisplayValue("007");
});
