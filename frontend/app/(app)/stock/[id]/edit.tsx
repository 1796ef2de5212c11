import { withPermission } from "../../../../src/components/navigation/withPermission";
import { EditPartScreen } from "../../../../src/domains/stock/screens/EditPartScreen";

export default withPermission("stock.write", EditPartScreen);
