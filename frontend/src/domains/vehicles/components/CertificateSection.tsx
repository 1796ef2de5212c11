import type { Certificate } from "@bielora/core/vehicles/certificate";
import { renderCertificateHtml } from "@bielora/core/vehicles/certificateDocument";
import { getNationalRules } from "@bielora/core/vehicles/nationalRules";
import { getVehicleKeyId, type Vehicle } from "@bielora/core/vehicles/vehicle";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { RemoteContent } from "../../../components/feedback/RemoteContent";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useSession } from "../../../hooks/useSession";
import { sharePdf } from "../../../services/sharing";
import { useCertificate } from "../hooks/useCertificate";

interface CertificateDetailsProps {
  vehicle: Vehicle;
  certificate: Certificate | null;
}

function CertificateDetails({ vehicle, certificate }: CertificateDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { certificateSystem } = getNationalRules(useSession().company.country);
  const sharing = useAsyncAction(async () => {
    if (!certificate?.content) return;
    await sharePdf(renderCertificateHtml(certificate, certificate.content), certificate.number);
  });
  const certified = certificate?.content?.vehicle;
  const isOutdated = certified && getVehicleKeyId(certified) !== getVehicleKeyId(vehicle);
  const addLabel = t(
    certificateSystem ? "vehicles.certificate.record" : "vehicles.certificate.issue",
  );
  return (
    <>
      {certificate ? (
        <>
          <DetailRow
            isMonospace
            label={t("vehicles.certificate.number")}
            value={certificate.number}
          />
          <DetailRow
            label={t("vehicles.certificate.issueDate")}
            value={formatDate(certificate.issueDate)}
          />
          <DetailRow
            isMonospace
            label={t("vehicles.certificate.replaces")}
            value={certificate.replacesNumber}
          />
        </>
      ) : (
        <AppText color="secondaryText">{t("vehicles.certificate.none")}</AppText>
      )}
      {isOutdated && <Notice tone="warning" message={t("vehicles.certificate.outdated")} />}
      <ErrorNotice error={sharing.error} />
      <ButtonRow>
        {vehicle.state !== "closed" && (
          <Button
            variant={certificate ? "text" : "secondary"}
            label={certificate ? t("vehicles.certificate.replace") : addLabel}
            onPress={() => router.navigate(`/vehicles/${vehicle.id}/certificate`)}
          />
        )}
        {certificate?.content && (
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label={t("vehicles.certificate.sharePdf")}
            isLoading={sharing.isRunning}
            onPress={sharing.run}
          />
        )}
      </ButtonRow>
    </>
  );
}

export function CertificateSection({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("vehicles.certificate.title")}>
      <RemoteContent source={useCertificate(vehicle)} skeletonRowCount={1}>
        {({ certificate }) => <CertificateDetails vehicle={vehicle} certificate={certificate} />}
      </RemoteContent>
    </Section>
  );
}
