import { renderAsync, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";

import { ChannelConnectionSection } from "./ChannelConnectionSection";
import { setLanguage } from "../../../i18n/i18n";
import { LIGHT_THEME } from "../../../theme/theme";

jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-router", () => ({}));
jest.mock("../../../hooks/useQueryCount", () => ({}));
jest.mock("../../../services/callOperation", () => ({}));
jest.useFakeTimers();

test("a channel can be removed while refused credentials stall its withdrawals", async () => {
  setLanguage("en");
  const channel = { enabled: false, backfill: {}, lastError: { code: "provider-unauthorized" } };

  await renderAsync(
    <ThemeProvider theme={LIGHT_THEME}>
      <ChannelConnectionSection channel={channel} source={{ data: undefined }} />
    </ThemeProvider>,
  );

  expect(screen.getByRole("button", { name: /Remove/ })).toBeVisible();
});
