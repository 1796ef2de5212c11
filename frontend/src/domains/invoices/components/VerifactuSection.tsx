import { certificateUploadSchema } from "@bielora/core/invoices/contract";
import {
  hasValidCertificate,
  type InvoicingSettings,
} from "@bielora/core/invoices/invoicingSettings";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmButton } from "../../../components/feedback/ConfirmButton";
import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { FormDialog } from "../../../components/forms/FormDialog";
import { PasswordField } from "../../../components/forms/PasswordField";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { useToday } from "../../../hooks/useToday";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { type CertificateFile, pickCertificateFile } from "../services/pickCertificateFile";

interface VerifactuSectionProps {
  settings: InvoicingSettings;
  /** Whether the deployment has a sender. */
  canSend: boolean;
}

export function VerifactuSection({ settings, canSend }: VerifactuSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [file, setFile] = useState<CertificateFile | null>(null);
  const picking = useAsyncAction(async () => setFile(await pickCertificateFile()));
  const isSending = hasValidCertificate(settings, useToday());
  const { certificate } = settings;
  const warningKey = certificate ? "invoices.verifactu.expired" : "invoices.verifactu.notSending";
  if (!canSend)
    return <Section title="Verifactu" description={t("invoices.verifactu.unavailable")} />;
  return (
    <Section title="Verifactu">
      <Notice
        tone={isSending ? "success" : "warning"}
        message={t(isSending ? "invoices.verifactu.sending" : warningKey)}
      />
      <DetailRow label={t("invoices.verifactu.certificate")} value={certificate?.subject} />
      <DetailRow
        label={t("invoices.verifactu.expiry")}
        value={certificate && formatDate(certificate.expiryDate)}
      />
      <ErrorNotice error={picking.error} />
      <ButtonRow>
        {certificate && (
          <ConfirmButton
            label={t("invoices.verifactu.remove")}
            title={t("invoices.verifactu.removeTitle")}
            message={t("invoices.verifactu.removeMessage")}
            onConfirm={() => callOperation("invoices", "removeCertificate", null)}
          />
        )}
        <Button
          variant="secondary"
          icon="certificate-outline"
          label={t("invoices.verifactu.upload")}
          onPress={picking.run}
        />
      </ButtonRow>
      {file && <CertificatePasswordDialog file={file} onClose={() => setFile(null)} />}
    </Section>
  );
}

function CertificatePasswordDialog({
  file,
  onClose,
}: {
  file: CertificateFile;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(certificateUploadSchema.pick({ password: true }), { password: "" });
  return (
    <FormDialog
      title={file.name}
      form={form}
      onSubmit={({ password }) =>
        callOperation("invoices", "saveCertificate", { pkcs12Base64: file.pkcs12Base64, password })
      }
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="off"
        label={t("invoices.verifactu.password")}
        hint={t("invoices.verifactu.passwordHint")}
      />
    </FormDialog>
  );
}
