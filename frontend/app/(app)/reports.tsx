import { withPermission } from "../../src/components/navigation/withPermission";
import { ReportsScreen } from "../../src/domains/reports/screens/ReportsScreen";

export default withPermission("reports.read", ReportsScreen);
