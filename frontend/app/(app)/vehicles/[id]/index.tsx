import { withPermission } from "../../../../src/components/navigation/withPermission";
import { VehicleDetailScreen } from "../../../../src/domains/vehicles/screens/VehicleDetailScreen";

export default withPermission("vehicles.read", VehicleDetailScreen);
