import { withPermission } from "../../../src/components/navigation/withPermission";
import { ApiKeysScreen } from "../../../src/domains/channels/screens/ApiKeysScreen";

export default withPermission("channels.manage", ApiKeysScreen);
