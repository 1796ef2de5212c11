import { withPermission } from "../../../../src/components/navigation/withPermission";
import { ChannelSettingsScreen } from "../../../../src/domains/channels/screens/ChannelSettingsScreen";

export default withPermission("channels.manage", ChannelSettingsScreen);
