import { withPermission } from "../../../../src/components/navigation/withPermission";
import { CloseVehicleScreen } from "../../../../src/domains/vehicles/screens/CloseVehicleScreen";

export default withPermission("vehicles.write", CloseVehicleScreen);
