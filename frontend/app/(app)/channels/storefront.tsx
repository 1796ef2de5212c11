import { withPermission } from "../../../src/components/navigation/withPermission";
import { StorefrontScreen } from "../../../src/domains/storefront/screens/StorefrontScreen";

export default withPermission("channels.manage", StorefrontScreen);
