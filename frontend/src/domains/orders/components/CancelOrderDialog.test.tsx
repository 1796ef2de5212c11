import { renderAsync, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";

import { CancelOrderDialog } from "./CancelOrderDialog";
import { setLanguage } from "../../../i18n/i18n";
import { LIGHT_THEME } from "../../../theme/theme";

jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-router", () => ({}));
jest.mock("../../../services/callOperation", () => ({}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("../../../hooks/useSession", () => ({
  useSession: () => ({ company: { currency: "EUR", timeZone: "Europe/Berlin" } }),
}));
jest.useFakeTimers();

// An unmounted `AppModal` releases its presentation lock after a timeout.
afterEach(() => jest.advanceTimersByTimeAsync(100));

test.each([
  { channel: "store", expectedAdvice: /Let them know/ },
  { channel: "marketplace-id", expectedAdvice: /where it was placed/ },
])(
  "cancelling an order from $channel advises $expectedAdvice",
  async ({ channel, expectedAdvice }) => {
    setLanguage("en");

    await renderAsync(
      <ThemeProvider theme={LIGHT_THEME}>
        <CancelOrderDialog
          order={{ channel, externalId: "W1", flag: null, lines: [] }}
          onClose={jest.fn()}
        />
      </ThemeProvider>,
    );

    expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
  },
);
