import { withPermission } from "../../../../src/components/navigation/withPermission";
import { InvoiceScreen } from "../../../../src/domains/invoices/screens/InvoiceScreen";

export default withPermission("invoices.manage", InvoiceScreen);
