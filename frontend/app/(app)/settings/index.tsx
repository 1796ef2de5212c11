import { withPermission } from "../../../src/components/navigation/withPermission";
import { SettingsScreen } from "../../../src/domains/company/screens/SettingsScreen";

export default withPermission("company.manage", SettingsScreen);
