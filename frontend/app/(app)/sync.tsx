import { withPermission } from "../../src/components/navigation/withPermission";
import { SyncScreen } from "../../src/domains/offline/screens/SyncScreen";

export default withPermission("company.read", SyncScreen);
