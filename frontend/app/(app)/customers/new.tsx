import { withPermission } from "../../../src/components/navigation/withPermission";
import { NewCustomerScreen } from "../../../src/domains/customers/screens/NewCustomerScreen";

export default withPermission("customers.manage", NewCustomerScreen);
