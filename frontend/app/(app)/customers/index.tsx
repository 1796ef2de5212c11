import { withPermission } from "../../../src/components/navigation/withPermission";
import { CustomerListScreen } from "../../../src/domains/customers/screens/CustomerListScreen";

export default withPermission("customers.manage", CustomerListScreen);
