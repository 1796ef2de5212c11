import { type InvoicingStatus } from "@bielora/core/invoices/contract";
import { router } from "expo-router";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { usePermission, useSession } from "../../../hooks/useSession";

/** Says who issues the invoices, whenever that is not Bielora with fiscal effect. */
export function IssuerNotice({ status }: { status: InvoicingStatus }): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  if (status.issuerName)
    return <Notice message={t("invoices.issuer.external", { provider: status.issuerName })} />;
  return company.country === "PT" && !status.isCertifiedInPortugal ? <NotFiscalNotice /> : null;
}

export function NotFiscalNotice(): ReactNode {
  const { t } = useTranslation();
  const canConnect = usePermission("channels.manage");
  return (
    <Notice
      tone="warning"
      message={t("invoices.issuer.notFiscal")}
      action={
        canConnect && (
          <Button
            variant="secondary"
            label={t("invoices.issuer.connect")}
            onPress={() => router.navigate("/channels")}
          />
        )
      }
    />
  );
}

export function ItalianWalkInNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice message={t("invoices.issuer.italianWalkIn")} />;
}
