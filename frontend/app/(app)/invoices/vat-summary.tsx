import { withPermission } from "../../../src/components/navigation/withPermission";
import { VatSummaryScreen } from "../../../src/domains/invoices/screens/VatSummaryScreen";

export default withPermission("invoices.manage", VatSummaryScreen);
