export { TabNavigator as default } from "../../../src/components/navigation/TabNavigator";
