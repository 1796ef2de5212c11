import { withPermission } from "../../../src/components/navigation/withPermission";
import { StockListScreen } from "../../../src/domains/stock/screens/StockListScreen";

export default withPermission("stock.read", StockListScreen);
