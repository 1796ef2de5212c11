import { withPermission } from "../../../src/components/navigation/withPermission";
import { ChannelsScreen } from "../../../src/domains/channels/screens/ChannelsScreen";

export default withPermission("channels.manage", ChannelsScreen);
