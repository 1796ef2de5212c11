import { withPermission } from "../../src/components/navigation/withPermission";
import { TeamScreen } from "../../src/domains/access/screens/TeamScreen";

export default withPermission("team.manage", TeamScreen);
