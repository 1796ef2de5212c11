export { OnboardingScreen as default } from "../src/domains/access/screens/OnboardingScreen";
