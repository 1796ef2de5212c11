import { withPermission } from "../../../src/components/navigation/withPermission";
import { ExportScreen } from "../../../src/domains/transfer/screens/ExportScreen";

export default withPermission("transfer.manage", ExportScreen);
