import { withPermission } from "../../src/components/navigation/withPermission";
import { ScanScreen } from "../../src/domains/scanning/screens/ScanScreen";

export default withPermission("stock.read", ScanScreen);
