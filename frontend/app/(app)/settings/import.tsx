import { withPermission } from "../../../src/components/navigation/withPermission";
import { ImportScreen } from "../../../src/domains/transfer/screens/ImportScreen";

export default withPermission("transfer.manage", ImportScreen);
