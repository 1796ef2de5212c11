import { withPermission } from "../../../../src/components/navigation/withPermission";
import { CreditNoteScreen } from "../../../../src/domains/invoices/screens/CreditNoteScreen";

export default withPermission("invoices.manage", CreditNoteScreen);
