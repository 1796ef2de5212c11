import { withPermission } from "../../../../src/components/navigation/withPermission";
import { PartDetailScreen } from "../../../../src/domains/stock/screens/PartDetailScreen";

export default withPermission("stock.read", PartDetailScreen);
