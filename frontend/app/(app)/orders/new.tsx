import { withPermission } from "../../../src/components/navigation/withPermission";
import { NewOrderScreen } from "../../../src/domains/orders/screens/NewOrderScreen";

export default withPermission("orders.manage", NewOrderScreen);
