import { type ErrorDetails } from "@bielora/core/common/errors";
import { type Customer, CUSTOMERS } from "@bielora/core/customers/customer";
import { listMissingDetails } from "@bielora/core/invoices/issueChecks";
import {
  isBuyerDetail,
  type RequiredDetail,
  type RequiredDetails,
} from "@bielora/core/invoices/requiredDetails";
import { createRequiredDetailsFormSchema } from "@bielora/core/invoices/requiredDetailsForm";
import { pick } from "es-toolkit";
import { type ReactNode } from "react";
import { type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dialog } from "../../../components/feedback/Dialog";
import { Notice } from "../../../components/feedback/Notice";
import { AddressFields } from "../../../components/forms/AddressFields";
import { FormDialog } from "../../../components/forms/FormDialog";
import { TextField } from "../../../components/forms/TextField";
import { AppText } from "../../../components/ui/AppText";
import { useDocument } from "../../../hooks/useDocument";
import { usePermission, useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { SPACING } from "../../../theme/tokens";

interface MissingDetailsDialogProps {
  /** Nothing is shown unless this is an `invoice-details-missing` error. */
  error: ErrorDetails | null;
  customerId: string | null;
  onSaved?(): void;
  onClose(): void;
}

/** Asks once for what the law needs on an invoice, and stores it on the company or customer. */
export function MissingDetailsDialog({
  error,
  customerId,
  ...callbacks
}: MissingDetailsDialogProps): ReactNode {
  const customer = useDocument(CUSTOMERS, customerId);
  const missingDetails = listMissingDetails(error);
  const isCustomerLoading = customerId !== null && customer.data === undefined && !customer.error;
  if (missingDetails.length === 0 || isCustomerLoading) return null;
  return (
    <DetailsForm missingDetails={missingDetails} customer={customer.data ?? null} {...callbacks} />
  );
}

interface DetailsFormProps extends Pick<MissingDetailsDialogProps, "onSaved" | "onClose"> {
  missingDetails: RequiredDetail[];
  customer: Customer | null;
}

function DetailsForm({ missingDetails, customer, onSaved, onClose }: DetailsFormProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const canEditCompany = usePermission("company.manage");
  const sellerDetails = missingDetails.filter((detail) => !isBuyerDetail(detail));
  const buyerDetails = missingDetails.filter(isBuyerDetail);
  const currentValues: RequiredDetails = {
    sellerAddress: company.address,
    sellerTaxId: company.taxId,
    sellerEmail: company.email,
    sellerPhone: company.phone,
    invoiceSeriesCode: "",
    creditNoteSeriesCode: "",
    buyerAddress: customer?.address,
    buyerTaxId: customer?.taxId,
    buyerEmail: customer?.email,
  };
  const form = useZodForm(
    createRequiredDetailsFormSchema({
      seller: company.country,
      buyer: customer?.country ?? company.country,
    }),
    pick(currentValues, missingDetails),
  );

  if (sellerDetails.length > 0 && !canEditCompany) {
    const details = sellerDetails.map((detail) => t(`invoices.details.${detail}`)).join(", ");
    return (
      <Dialog title={t("invoices.details.title")} onClose={onClose}>
        <Notice tone="warning" message={t("invoices.details.adminOnly", { details })} />
      </Dialog>
    );
  }

  const groups = [
    { name: company.name, details: sellerDetails },
    { name: customer?.name, details: buyerDetails },
  ].filter((group) => group.details.length > 0);
  return (
    <FormDialog
      title={t("invoices.details.title")}
      form={form}
      onClose={onClose}
      onSubmit={async (details) => {
        await callOperation("invoices", "saveRequiredDetails", {
          customerId: customer?.id ?? null,
          details,
        });
        onSaved?.();
      }}
    >
      <AppText color="secondaryText">{t("invoices.details.message")}</AppText>
      {groups.map(({ name, details }) => (
        <View key={details[0]} style={styles.group}>
          <AppText variant="titleSmall">{name}</AppText>
          {details.map((detail) => (
            <DetailField key={detail} control={form.control} detail={detail} />
          ))}
        </View>
      ))}
    </FormDialog>
  );
}

const KIND_BY_DETAIL = {
  sellerTaxId: "code",
  sellerEmail: "email",
  sellerPhone: "phone",
  invoiceSeriesCode: "code",
  creditNoteSeriesCode: "code",
  buyerTaxId: "code",
  buyerEmail: "email",
} as const;

function DetailField({
  control,
  detail,
}: {
  control: Control<RequiredDetails>;
  detail: RequiredDetail;
}): ReactNode {
  const { t } = useTranslation();
  if (detail === "sellerAddress" || detail === "buyerAddress")
    return <AddressFields control={control} name={detail} />;
  return (
    <TextField
      control={control}
      name={detail}
      kind={KIND_BY_DETAIL[detail]}
      label={t(`invoices.details.${detail}`)}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.md } });
