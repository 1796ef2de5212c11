export { UnreachableScreen as default } from "../src/domains/access/screens/UnreachableScreen";
