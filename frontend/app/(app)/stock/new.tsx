import { withPermission } from "../../../src/components/navigation/withPermission";
import { NewPartScreen } from "../../../src/domains/stock/screens/NewPartScreen";

export default withPermission("stock.write", NewPartScreen);
