import {
  buildCountCommands,
  type BinCountLine,
  type CountOutcome,
  getCountOutcome,
} from "@bielora/core/stock/binCount";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "../../../components/feedback/Dialog";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { RecordList } from "../../../components/ui/RecordList";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { submitCommands } from "../../../store/offline";
import { showToast } from "../../../store/toast";
import { PartItem } from "../../stock/components/PartItem";

interface CountReviewDialogProps {
  location: string;
  lines: BinCountLine[];
  onPosted(): void;
  onClose(): void;
}

export function CountReviewDialog({
  location,
  lines,
  onPosted,
  onClose,
}: CountReviewDialogProps): ReactNode {
  const { t } = useTranslation();
  // Fixed when the dialog opens, so that exactly what was reviewed is posted.
  const [differences] = useState(() => lines.filter((line) => getCountOutcome(line) !== "match"));
  const commands = buildCountCommands(location, differences);
  const posting = useAsyncAction(async () => {
    await submitCommands(commands);
    showToast(t("scanning.count.posted", { location }));
    onPosted();
    onClose();
  });
  return (
    <Dialog
      title={t("scanning.count.reviewTitle", { location })}
      body="fullHeight"
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t("common.back")} onPress={onClose} />
          <Button
            label={t(commands.length > 0 ? "scanning.count.post" : "common.done")}
            isLoading={posting.isRunning}
            onPress={posting.run}
          />
        </>
      }
    >
      <RecordList
        source={{ data: differences }}
        renderRecord={(line) => (
          <PartItem variant="plain" part={line.part}>
            <AppText>
              {t(
                `scanning.count.outcomes.${getCountOutcome(line) as Exclude<CountOutcome, "match">}`,
                {
                  location,
                  counted: line.countedQuantity,
                  expected: line.expectedQuantity,
                  reserved: line.part.reserved,
                },
              )}
            </AppText>
          </PartItem>
        )}
        emptyState={
          <EmptyState
            tone="success"
            icon="check-circle-outline"
            title={t("scanning.count.noDifferences")}
          />
        }
      />
      <ErrorNotice error={posting.error} />
    </Dialog>
  );
}
