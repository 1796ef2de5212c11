import { withPermission } from "../../../../src/components/navigation/withPermission";
import { ChannelScreen } from "../../../../src/domains/channels/screens/ChannelScreen";

export default withPermission("channels.manage", ChannelScreen);
