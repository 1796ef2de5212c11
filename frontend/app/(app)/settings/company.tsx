import { withPermission } from "../../../src/components/navigation/withPermission";
import { CompanyDetailsScreen } from "../../../src/domains/company/screens/CompanyDetailsScreen";

export default withPermission("company.manage", CompanyDetailsScreen);
