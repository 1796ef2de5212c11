import { CERTIFICATES } from "@bielora/core/vehicles/certificate";
import { getNationalRules } from "@bielora/core/vehicles/nationalRules";
import type { Vehicle } from "@bielora/core/vehicles/vehicle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RecordScreen } from "../../../components/layout/RecordScreen";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useSession } from "../../../hooks/useSession";
import { IssueCertificateForm } from "../components/IssueCertificateForm";
import { StateCertificateForm } from "../components/StateCertificateForm";
import { VehicleRoute } from "../components/VehicleRoute";
import { useCertificate } from "../hooks/useCertificate";
import { useHolder } from "../hooks/useHolder";

function CertificateLoader({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { certificateSystem } = getNationalRules(useSession().company.country);
  const current = useCertificate(vehicle);
  const holder = useHolder(vehicle.id);
  const latest = usePagedQuery({ collection: CERTIFICATES, orderBy: ["createdAt", "desc"] }, 1);
  const source = {
    data: current.data &&
      holder.data &&
      latest.data && {
        ...current.data,
        ...holder.data,
        latestContent: latest.data[0]?.content ?? null,
      },
    error: current.error ?? holder.error ?? latest.error,
    retry: () => [current, holder, latest].forEach((request) => request.retry()),
  };
  return (
    <RecordScreen title={t("vehicles.certificate.title")} source={source}>
      {({ certificate, ...formData }) =>
        certificateSystem ? (
          <StateCertificateForm
            vehicle={vehicle}
            systemName={certificateSystem}
            replacedCertificate={certificate}
          />
        ) : (
          <IssueCertificateForm vehicle={vehicle} replacedCertificate={certificate} {...formData} />
        )
      }
    </RecordScreen>
  );
}

export function CertificateScreen(): ReactNode {
  return <VehicleRoute>{(vehicle) => <CertificateLoader vehicle={vehicle} />}</VehicleRoute>;
}
