import { withPermission } from "../../../src/components/navigation/withPermission";
import { DashboardScreen } from "../../../src/domains/dashboard/screens/DashboardScreen";

export default withPermission("company.read", DashboardScreen);
