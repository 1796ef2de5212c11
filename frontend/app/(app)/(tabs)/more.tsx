export { MoreScreen as default } from "../../../src/components/navigation/MoreScreen";
