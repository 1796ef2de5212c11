import { renderAsync, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";

import { ChannelSwitchButton } from "./ChannelSwitchButton";
import { setLanguage } from "../../../i18n/i18n";
import { LIGHT_THEME } from "../../../theme/theme";

jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-router", () => ({}));
jest.mock("../../../services/callOperation", () => ({}));
jest.useFakeTimers();

test.each([
  { requirements: ["category"], categories: {}, expectedLabel: "Choose categories" },
  { requirements: ["category"], categories: { fallback: { id: "1" } }, expectedLabel: "Switch on" },
  { requirements: [], categories: {}, expectedLabel: "Switch on" },
])(
  "offers $expectedLabel for requirements $requirements and categories $categories",
  async ({ requirements, categories, expectedLabel }) => {
    setLanguage("en");

    await renderAsync(
      <ThemeProvider theme={LIGHT_THEME}>
        <ChannelSwitchButton
          channel={{ isConnected: true, enabled: false }}
          connection={{ categories, provider: { requirements } }}
        />
      </ThemeProvider>,
    );

    expect(screen.getByRole("button", { name: expectedLabel })).toBeVisible();
  },
);
