import { withPermission } from "../../../../src/components/navigation/withPermission";
import { EditVehicleScreen } from "../../../../src/domains/vehicles/screens/EditVehicleScreen";

export default withPermission("vehicles.write", EditVehicleScreen);
