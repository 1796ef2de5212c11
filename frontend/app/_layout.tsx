export { CrashScreen as ErrorBoundary } from "../src/components/feedback/CrashScreen";
export { RootNavigator as default } from "../src/components/navigation/RootNavigator";
