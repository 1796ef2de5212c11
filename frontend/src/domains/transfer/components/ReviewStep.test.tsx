import { act, renderAsync, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";

import { ReviewStep } from "./ReviewStep";
import type { ScreenProps } from "../../../components/layout/Screen";
import { setLanguage } from "../../../i18n/i18n";
import { LIGHT_THEME } from "../../../theme/theme";

jest.mock("../../../components/layout/Screen", () => ({
  Screen: ({ footer }: ScreenProps) => footer,
}));
jest.mock("../../../hooks/useSession", () => ({ useSession: () => ({}) }));
jest.mock("../../../store/offline", () => ({}));
jest.mock("../services/runImport", () => ({}));
jest.mock("./RejectedRowsSection", () => ({}));
jest.useFakeTimers();

test("the import cannot be started by the second half of a double tap", async () => {
  setLanguage("en");
  await renderAsync(
    <ThemeProvider theme={LIGHT_THEME}>
      <ReviewStep source={{ dataRows: [{}] }} checked={{ rows: [{}], errors: [] }} />
    </ThemeProvider>,
  );
  const getStartButton = () => screen.getByRole("button", { name: "Start import" });

  await act(() => jest.advanceTimersByTimeAsync(300));
  expect(getStartButton()).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(getStartButton()).toBeEnabled();
});
