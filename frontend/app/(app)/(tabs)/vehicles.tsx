import { withPermission } from "../../../src/components/navigation/withPermission";
import { VehicleListScreen } from "../../../src/domains/vehicles/screens/VehicleListScreen";

export default withPermission("vehicles.read", VehicleListScreen);
