import { withPermission } from "../../../src/components/navigation/withPermission";
import { NewVehicleScreen } from "../../../src/domains/vehicles/screens/NewVehicleScreen";

export default withPermission("vehicles.write", NewVehicleScreen);
