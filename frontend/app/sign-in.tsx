export { SignInScreen as default } from "../src/domains/access/screens/SignInScreen";
