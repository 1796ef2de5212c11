import { DomainError } from "@bielora/core/common/errors";
import type { BinCountLine } from "@bielora/core/stock/binCount";
import { sumBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { CountedQuantityDialog } from "./CountedQuantityDialog";
import { CountLineItem } from "./CountLineItem";
import { CountReviewDialog } from "./CountReviewDialog";
import { ScanLayout, type ScanTaskProps } from "./ScanLayout";
import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { Select } from "../../../components/forms/SelectField";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { RecordList } from "../../../components/ui/RecordList";
import { usePartFacets } from "../../../hooks/usePartSearch";
import { useBinCount } from "../hooks/useBinCount";
import type { ScanResult } from "../services/resolveScan";

export function CountTask({ taskSwitch }: ScanTaskProps): ReactNode {
  const { t } = useTranslation();
  const { locations } = usePartFacets();
  const binCount = useBinCount();
  const { location, lines } = binCount;
  const [dialog, setDialog] = useState<"review" | "discard" | null>(null);
  const [editedLine, setEditedLine] = useState<BinCountLine | null>(null);

  function handleResult(result: ScanResult): void {
    if (result.kind === "bin") binCount.start(result.location);
    else if (result.kind === "part") binCount.addUnit(result.part);
    else throw new DomainError("part-label-required");
  }

  const binLines = lines.filter((line) => !line.isMisplaced);
  const header = location ? (
    <AppText variant="titleSmall" aria-live="polite">
      {t("scanning.count.progress", {
        location,
        counted: sumBy(binLines, (line) => line.countedQuantity),
        expected: sumBy(binLines, (line) => line.expectedQuantity),
      })}
    </AppText>
  ) : (
    <Select
      label={t("stock.fields.location")}
      options={locations.map((value) => ({ value, label: value }))}
      value={undefined}
      onChange={binCount.start}
    />
  );
  const footer = location !== "" && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t("common.cancel")}
        onPress={binCount.hasEntries ? () => setDialog("discard") : binCount.reset}
      />
      <Button label={t("scanning.count.review")} onPress={() => setDialog("review")} />
    </ButtonRow>
  );
  return (
    <ScanLayout taskSwitch={taskSwitch} onResult={handleResult} footer={footer}>
      <RecordList
        source={{ data: lines }}
        header={header}
        renderRecord={(line) => (
          <CountLineItem
            line={line}
            onPress={() => setEditedLine(line)}
            onChange={(quantity) => binCount.setQuantity(line.part, quantity)}
          />
        )}
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title={t(location ? "scanning.count.emptyBin" : "scanning.count.title")}
            description={t("scanning.count.description")}
          />
        }
      />
      {editedLine && (
        <CountedQuantityDialog
          line={editedLine}
          onChange={(quantity) => binCount.setQuantity(editedLine.part, quantity)}
          onClose={() => setEditedLine(null)}
        />
      )}
      {dialog === "review" && (
        <CountReviewDialog
          location={location}
          lines={lines}
          onPosted={binCount.reset}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === "discard" && (
        <ConfirmDialog
          isDestructive
          title={t("scanning.count.discard")}
          message={t("common.discard.message")}
          confirmLabel={t("common.discard.confirm")}
          cancelLabel={t("common.back")}
          onConfirm={binCount.reset}
          onClose={() => setDialog(null)}
        />
      )}
    </ScanLayout>
  );
}
