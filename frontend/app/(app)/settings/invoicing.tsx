import { withPermission } from "../../../src/components/navigation/withPermission";
import { InvoicingSettingsScreen } from "../../../src/domains/invoices/screens/InvoicingSettingsScreen";

export default withPermission("company.manage", InvoicingSettingsScreen);
