import { withPermission } from "../../../src/components/navigation/withPermission";
import { CatalogueSettingsScreen } from "../../../src/domains/catalogue/screens/CatalogueSettingsScreen";

export default withPermission("channels.manage", CatalogueSettingsScreen);
