import { withPermission } from "../../../../src/components/navigation/withPermission";
import { HolderScreen } from "../../../../src/domains/vehicles/screens/HolderScreen";

export default withPermission("vehicles.write", HolderScreen);
