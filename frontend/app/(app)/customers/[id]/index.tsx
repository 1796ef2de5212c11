import { withPermission } from "../../../../src/components/navigation/withPermission";
import { CustomerDetailScreen } from "../../../../src/domains/customers/screens/CustomerDetailScreen";

export default withPermission("customers.manage", CustomerDetailScreen);
