import { withPermission } from "../../../../src/components/navigation/withPermission";
import { EditCustomerScreen } from "../../../../src/domains/customers/screens/EditCustomerScreen";

export default withPermission("customers.manage", EditCustomerScreen);
