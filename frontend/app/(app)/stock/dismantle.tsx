import { withPermission } from "../../../src/components/navigation/withPermission";
import { DismantleScreen } from "../../../src/domains/stock/screens/DismantleScreen";

export default withPermission("stock.write", DismantleScreen);
