import { withPermission } from "../../../../src/components/navigation/withPermission";
import { ChannelConnectionScreen } from "../../../../src/domains/channels/screens/ChannelConnectionScreen";

export default withPermission("channels.manage", ChannelConnectionScreen);
