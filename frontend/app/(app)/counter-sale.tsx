import { withPermission } from "../../src/components/navigation/withPermission";
import { CounterSaleScreen } from "../../src/domains/orders/screens/CounterSaleScreen";

export default withPermission("orders.manage", CounterSaleScreen);
