import {
  getLabelsPerPage,
  LABEL_FORMAT_IDS,
  LABEL_FORMATS,
  type LabelFormatId,
} from "@bielora/core/labels/labelFormats";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FieldFrame } from "../../../components/forms/FieldFrame";
import { FormDialog } from "../../../components/forms/FormDialog";
import { NumberField } from "../../../components/forms/NumberField";
import { ChipGroup } from "../../../components/ui/ChipGroup";
import { useFormatters } from "../../../hooks/useFormatters";
import { useLanguage } from "../../../hooks/useLanguage";
import { useRememberedValue } from "../../../hooks/useRememberedValue";
import { useZodForm } from "../../../hooks/useZodForm";
import { buildLabels, type LabelSubject, printLabels } from "../services/printLabels";

interface PrintLabelsDialogProps {
  subject: LabelSubject;
  onClose(): void;
}

export function PrintLabelsDialog({ subject, onClose }: PrintLabelsDialogProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const [formatId, setFormatId] = useRememberedValue<LabelFormatId>("labelFormat", "sheet21");
  const format = LABEL_FORMATS[formatId];
  const labelsPerPage = getLabelsPerPage(format);
  const form = useZodForm(z.object({ firstPosition: z.int().min(1).max(labelsPerPage) }), {
    firstPosition: 1,
  });
  const labels = buildLabels(subject);
  const title = t("labels.printCount", { count: labels.length });

  const formatOptions = LABEL_FORMAT_IDS.map((value) => {
    const option = LABEL_FORMATS[value];
    const perPage = getLabelsPerPage(option);
    const size = `${formatNumber(option.labelWidthMm)} × ${formatNumber(option.labelHeightMm)} mm`;
    return {
      value,
      label: perPage === 1 ? t("labels.roll", { size }) : t("labels.sheet", { size, perPage }),
    };
  });

  function selectFormat(id: LabelFormatId): void {
    setFormatId(id);
    form.reset();
  }

  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel={t("labels.print")}
      onSubmit={({ firstPosition }) =>
        printLabels(labels, { format, skippedCount: firstPosition - 1, language, title })
      }
      onClose={onClose}
    >
      <FieldFrame label={t("labels.format")} hint={t("labels.formatHint")}>
        <ChipGroup
          label={t("labels.format")}
          options={formatOptions}
          value={formatId}
          onChange={selectFormat}
        />
      </FieldFrame>
      {labelsPerPage > 1 && (
        <NumberField
          control={form.control}
          name="firstPosition"
          label={t("labels.firstPosition")}
          hint={t("labels.firstPositionHint")}
        />
      )}
    </FormDialog>
  );
}
