import { withPermission } from "../../../src/components/navigation/withPermission";
import { InvoiceSeriesScreen } from "../../../src/domains/company/screens/InvoiceSeriesScreen";

export default withPermission("company.manage", InvoiceSeriesScreen);
