import { withPermission } from "../../../../src/components/navigation/withPermission";
import { ChecklistScreen } from "../../../../src/domains/waste/screens/ChecklistScreen";

export default withPermission("vehicles.write", ChecklistScreen);
