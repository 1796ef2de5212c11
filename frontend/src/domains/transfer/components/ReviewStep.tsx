import type { CheckedRows, CheckOptions } from "@bielora/core/transfer/import/checkRows";
import {
  DEFAULT_IMPORT_SETTINGS,
  type ImportResult,
} from "@bielora/core/transfer/import/importBatch";
import { sortBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AmbiguitySection } from "./AmbiguitySection";
import { ImportSettingsSection } from "./ImportSettingsSection";
import { RejectedRowsSection } from "./RejectedRowsSection";
import { RowPreview } from "./RowPreview";
import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Columns } from "../../../components/layout/Columns";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { LabelledProgress } from "../../../components/ui/LabelledProgress";
import { useAbortableAction } from "../../../hooks/useAbortableAction";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useIsSustained } from "../../../hooks/useIsSustained";
import { useSession } from "../../../hooks/useSession";
import { runBulkWrite } from "../../../store/offline";
import type { ImportSource } from "../services/importSource";
import { runImport } from "../services/runImport";

/** The start button replaces the previous step's, so a double tap there would skip the review. */
const DOUBLE_TAP_INTERVAL_MS = 500;

interface ReviewStepProps {
  source: ImportSource;
  options: CheckOptions;
  checked: CheckedRows;
  onOptionsChange(options: CheckOptions): Promise<void>;
  onBack(): void;
  /** `result.errors` includes the rows that the check rejected. */
  onImported(result: ImportResult): void;
}

export function ReviewStep({
  source,
  options,
  checked: { rows, errors },
  onOptionsChange,
  onBack,
  onImported,
}: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const [settings, setSettings] = useState(DEFAULT_IMPORT_SETTINGS);
  const [sentCount, setSentCount] = useState(0);
  const canStart = useIsSustained(true, DOUBLE_TAP_INTERVAL_MS) && rows.length > 0;
  const rechecking = useAsyncAction(onOptionsChange);
  const importing = useAbortableAction(async (signal) => {
    const job = { companyId: company.id, source, options, settings, rows };
    const result = await runBulkWrite(() => runImport(job, signal, setSentCount));
    if (result)
      onImported({ ...result, errors: sortBy(errors.concat(result.errors), ["rowNumber"]) });
  });

  if (importing.isRunning) {
    return (
      <Screen title={t("transfer.import.title")} subtitle={source.file.name} width="form">
        <Section
          title={t("transfer.import.runningTitle")}
          description={t("transfer.import.runningHint")}
        >
          <LabelledProgress
            label={t("transfer.import.progress", { sentCount, totalCount: rows.length })}
            fraction={sentCount / rows.length}
          />
          <ButtonRow>
            <Button
              variant="secondary"
              icon="pause"
              label={t("transfer.import.pause")}
              onPress={importing.abort}
            />
          </ButtonRow>
        </Section>
      </Screen>
    );
  }

  return (
    <Screen
      title={t("transfer.import.title")}
      subtitle={t("transfer.import.steps.review")}
      width={errors.length > 0 ? "page" : "form"}
      footer={
        <>
          <ErrorNotice error={importing.error ?? rechecking.error} />
          <ButtonRow>
            <Button
              variant="secondary"
              label={t("transfer.import.previousStep")}
              onPress={onBack}
            />
            <Button
              label={t(sentCount > 0 ? "transfer.import.resume" : "transfer.import.start")}
              isDisabled={!canStart}
              isLoading={rechecking.isRunning}
              onPress={importing.run}
            />
          </ButtonRow>
        </>
      }
    >
      <Notice
        tone={errors.length > 0 ? "warning" : "success"}
        message={t("transfer.import.summary", {
          validCount: rows.length,
          totalCount: source.dataRows.length,
        })}
      />
      <Columns minColumnWidth={320}>
        <>
          <AmbiguitySection errors={errors} options={options} onChange={rechecking.run} />
          <ImportSettingsSection
            entity={source.entity}
            settings={settings}
            onChange={setSettings}
          />
          <RowPreview entity={source.entity} rows={rows} />
        </>
        {errors.length > 0 && <RejectedRowsSection source={source} errors={errors} />}
      </Columns>
    </Screen>
  );
}
