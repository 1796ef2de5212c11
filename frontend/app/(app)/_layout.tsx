export { SignedInLayout as default } from "../../src/domains/access/screens/SignedInLayout";

// A deep link opens above the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };
