import { withPermission } from "../../../src/components/navigation/withPermission";
import { LoadScreen } from "../../../src/domains/waste/screens/LoadScreen";

export default withPermission("waste.manage", LoadScreen);
