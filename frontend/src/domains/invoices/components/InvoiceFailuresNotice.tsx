import { router } from "expo-router";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/feedback/Notice";
import { Button } from "../../../components/ui/Button";
import { useQueryCount } from "../../../hooks/useQueryCount";
import { usePermission } from "../../../hooks/useSession";
import { FAILED_INVOICES_QUERY } from "../services/invoiceQueries";

/** Shown while a document has failed at outside invoicing software or the tax agency. */
export function InvoiceFailuresNotice(): ReactNode {
  return usePermission("invoices.manage") ? <FailuresNotice /> : null;
}

function FailuresNotice(): ReactNode {
  const { t } = useTranslation();
  const { data: count } = useQueryCount(FAILED_INVOICES_QUERY);
  if (!count) return null;
  return (
    <Notice
      tone="danger"
      message={t("invoices.failures.notice", { count })}
      action={
        <Button
          variant="secondary"
          label={t("invoices.failures.review")}
          onPress={() => router.navigate("/invoices?state=failed")}
        />
      }
    />
  );
}
