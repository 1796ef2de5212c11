import { withPermission } from "../../../../src/components/navigation/withPermission";
import { EditOrderScreen } from "../../../../src/domains/orders/screens/EditOrderScreen";

export default withPermission("orders.manage", EditOrderScreen);
