import { withPermission } from "../../../src/components/navigation/withPermission";
import { InvoiceDraftScreen } from "../../../src/domains/invoices/screens/InvoiceDraftScreen";

export default withPermission("invoices.manage", InvoiceDraftScreen);
