import { withPermission } from "../../../../src/components/navigation/withPermission";
import { ChannelCategoriesScreen } from "../../../../src/domains/channels/screens/ChannelCategoriesScreen";

export default withPermission("channels.manage", ChannelCategoriesScreen);
