import { withPermission } from "../../../../src/components/navigation/withPermission";
import { CorrectionScreen } from "../../../../src/domains/waste/screens/CorrectionScreen";

export default withPermission("waste.manage", CorrectionScreen);
