import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/ui/Button";

interface CreateInvoiceButtonProps {
  orderId: string;
  variant: "primary" | "secondary";
}

export function CreateInvoiceButton({ orderId, variant }: CreateInvoiceButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      icon="file-document-plus-outline"
      label={t("invoices.draft.create")}
      onPress={() => router.navigate(`/invoices/new?orderId=${orderId}`)}
    />
  );
}
