import { withPermission } from "../../../src/components/navigation/withPermission";
import { OrderListScreen } from "../../../src/domains/orders/screens/OrderListScreen";

export default withPermission("orders.manage", OrderListScreen);
