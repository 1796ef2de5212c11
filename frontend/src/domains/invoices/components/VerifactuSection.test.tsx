import { renderAsync, screen } from "@testing-library/react-native";
import { ThemeProvider } from "react-native-paper";

import { VerifactuSection } from "./VerifactuSection";
import { setLanguage } from "../../../i18n/i18n";
import { LIGHT_THEME } from "../../../theme/theme";

jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-router", () => ({}));
jest.mock("../../../services/callOperation", () => ({}));
jest.mock("../../../hooks/useSession", () => ({
  useSession: () => ({ company: { currency: "EUR", timeZone: "Europe/Madrid" } }),
}));
jest.useFakeTimers({ now: new Date("2027-03-15T10:00:00Z") });

test.each([
  { certificate: null, expectedNotice: /chained/ },
  { certificate: { subject: "Yard", expiryDate: "2027-03-14" }, expectedNotice: /has expired/ },
  { certificate: { subject: "Yard", expiryDate: "2028-03-14" }, expectedNotice: /VERI\*FACTU/ },
])("certificate $certificate shows $expectedNotice", async ({ certificate, expectedNotice }) => {
  setLanguage("en");

  await renderAsync(
    <ThemeProvider theme={LIGHT_THEME}>
      <VerifactuSection settings={{ certificate }} canSend />
    </ThemeProvider>,
  );

  expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
});
