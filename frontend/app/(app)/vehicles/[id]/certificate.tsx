import { withPermission } from "../../../../src/components/navigation/withPermission";
import { CertificateScreen } from "../../../../src/domains/vehicles/screens/CertificateScreen";

export default withPermission("vehicles.write", CertificateScreen);
