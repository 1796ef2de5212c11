import { withPermission } from "../../../src/components/navigation/withPermission";
import { YearlyReportScreen } from "../../../src/domains/waste/screens/YearlyReportScreen";

export default withPermission("waste.manage", YearlyReportScreen);
