import { withPermission } from "../../../src/components/navigation/withPermission";
import { FailedSyncsScreen } from "../../../src/domains/channels/screens/FailedSyncsScreen";

export default withPermission("channels.read", FailedSyncsScreen);
