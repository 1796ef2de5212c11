import { withPermission } from "../../../src/components/navigation/withPermission";
import { InvoicesScreen } from "../../../src/domains/invoices/screens/InvoicesScreen";

export default withPermission("invoices.manage", InvoicesScreen);
