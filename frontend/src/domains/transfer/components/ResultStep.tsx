import type { ImportResult } from "@bielora/core/transfer/import/importBatch";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RejectedRowsSection } from "./RejectedRowsSection";
import { Notice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { DetailRow } from "../../../components/ui/DetailRow";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import type { ImportSource } from "../services/importSource";

const LIST_PATHS = { parts: "/stock", vehicles: "/vehicles", customers: "/customers" } as const;
const OUTCOMES = ["created", "updated", "unchanged"] as const;

interface ResultStepProps {
  source: ImportSource;
  result: ImportResult;
  onRestart(): void;
}

export function ResultStep({ source, result, onRestart }: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const hasErrors = result.errors.length > 0;
  const hasNewParts = source.entity === "parts" && result.counts.created > 0;
  const listPath = hasNewParts ? "/stock?unlisted=true" : LIST_PATHS[source.entity];
  return (
    <Screen
      title={t("transfer.import.title")}
      width="form"
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t("transfer.import.restart")} onPress={onRestart} />
          <Button
            label={t("transfer.import.openList")}
            onPress={() => router.dismissTo(listPath)}
          />
        </ButtonRow>
      }
    >
      <Section>
        <ListItem
          variant="plain"
          leading={
            <IconTile
              icon={hasErrors ? "alert-outline" : "check-circle-outline"}
              tone={hasErrors ? "warning" : "success"}
            />
          }
          title={t("transfer.import.finished")}
          description={source.file.name}
        />
        {OUTCOMES.map((outcome) => (
          <DetailRow
            key={outcome}
            label={t(`transfer.import.outcomes.${outcome}`)}
            value={formatNumber(result.counts[outcome])}
          />
        ))}
      </Section>
      {hasNewParts && <Notice message={t("transfer.import.unlistedNotice")} />}
      {hasErrors && <RejectedRowsSection source={source} errors={result.errors} />}
    </Screen>
  );
}
