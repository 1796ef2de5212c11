import { fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { openSettings } from "expo-linking";
import { ThemeProvider } from "react-native-paper";

import { CameraScanner } from "./CameraScanner";
import { i18n } from "../../../i18n/i18n";
import { LIGHT_THEME } from "../../../theme/theme";

jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("expo-camera", () => {
  const { View } = jest.requireActual("react-native");
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props: object) => <View testID="camera" {...props} />,
  };
});
jest.useFakeTimers();

function renderScanner({ granted }: { granted: boolean }) {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  const onScan = jest.fn();
  render(
    <ThemeProvider theme={LIGHT_THEME}>
      <CameraScanner onScan={onScan} />
    </ThemeProvider>,
  );
  return onScan;
}

async function detectCode(data: string) {
  fireEvent(await screen.findByTestId("camera"), "barcodeScanned", { data });
}

test("a denied permission offers the system settings", async () => {
  renderScanner({ granted: false });
  fireEvent.press(await screen.findByText(i18n.t("photos.permission.openSettings")));
  expect(openSettings).toHaveBeenCalled();
});

test("labels that stay in view are reported once each", async () => {
  const onScan = renderScanner({ granted: true });
  for (const code of ["AA-0001", "AA-0002", "AA-0001", "AA-0002"]) await detectCode(code);
  expect(onScan.mock.calls).toEqual([["AA-0001"], ["AA-0002"]]);
});

test("a label that returns into view is reported again", async () => {
  const onScan = renderScanner({ granted: true });
  await detectCode("AA-0001");
  jest.setSystemTime(Date.now() + 3000);
  await detectCode("AA-0001");
  expect(onScan).toHaveBeenCalledTimes(2);
});
