import { withPermission } from "../../src/components/navigation/withPermission";
import { BinLabelsScreen } from "../../src/domains/labels/screens/BinLabelsScreen";

export default withPermission("stock.read", BinLabelsScreen);
