import { type ShredderShares, shredderSharesSchema } from "@bielora/core/waste/massBalance";
import type { YearlyReport } from "@bielora/core/waste/yearlyReport";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { FormDialog } from "../../../components/forms/FormDialog";
import { PercentField } from "../../../components/forms/NumberField";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { useWasteTexts } from "../hooks/useWasteTexts";

interface ShredderSharesDialogProps {
  report: YearlyReport;
  onSaved(): void;
  onClose(): void;
}

export function ShredderSharesDialog({
  report,
  onSaved,
  onClose,
}: ShredderSharesDialogProps): ReactNode {
  const { t } = useTranslation();
  const texts = useWasteTexts();
  const form = useZodForm(shredderSharesSchema, report.shredderShares ?? {});

  async function saveShares(shares: ShredderShares | null): Promise<void> {
    await callOperation("waste", "saveShredderShares", { year: report.year, shares });
    onSaved();
  }

  const removal = useAsyncAction(() => saveShares(null).then(onClose));
  return (
    <FormDialog
      title={t("waste.report.shredderFigures")}
      form={form}
      onSubmit={(shares) => saveShares(shares)}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        {t("waste.report.shredderHint", { year: report.year })}
      </AppText>
      <PercentField control={form.control} name="recycledBps" label={texts.shredder.recycled} />
      <PercentField
        control={form.control}
        name="energyRecoveredBps"
        label={texts.shredder.energyRecovered}
      />
      {report.shredderShares && (
        <Button
          variant="text"
          isDestructive
          label={t("common.remove")}
          isLoading={removal.isRunning}
          onPress={removal.run}
        />
      )}
      <ErrorNotice error={removal.error} />
    </FormDialog>
  );
}
