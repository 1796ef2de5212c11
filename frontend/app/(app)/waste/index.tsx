import { withPermission } from "../../../src/components/navigation/withPermission";
import { WasteRegisterScreen } from "../../../src/domains/waste/screens/WasteRegisterScreen";

export default withPermission("waste.manage", WasteRegisterScreen);
