import { withPermission } from "../../../src/components/navigation/withPermission";
import { AuthorizationReturnScreen } from "../../../src/domains/channels/screens/AuthorizationReturnScreen";

export default withPermission("channels.manage", AuthorizationReturnScreen);
