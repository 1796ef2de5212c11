export { ProfileScreen as default } from "../../src/domains/access/screens/ProfileScreen";
