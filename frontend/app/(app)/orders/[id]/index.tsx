import { withPermission } from "../../../../src/components/navigation/withPermission";
import { OrderDetailScreen } from "../../../../src/domains/orders/screens/OrderDetailScreen";

export default withPermission("orders.manage", OrderDetailScreen);
