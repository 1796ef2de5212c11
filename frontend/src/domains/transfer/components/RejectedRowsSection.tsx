import type { RowError } from "@bielora/core/transfer/import/importRow";
import { compact } from "es-toolkit";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { ListItem } from "../../../components/ui/ListItem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSession } from "../../../hooks/useSession";
import { translateError } from "../../../i18n/i18n";
import type { ImportSource } from "../services/importSource";
import { countRejectedRows, shareRejectedRows } from "../services/rejectedRows";

const ERRORS_PER_PAGE = 10;

interface RejectedRowsSectionProps {
  source: ImportSource;
  errors: RowError[];
}

export function RejectedRowsSection({ source, errors }: RejectedRowsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  const [visibleCount, setVisibleCount] = useState(ERRORS_PER_PAGE);
  const rejectedCount = useMemo(() => countRejectedRows(errors), [errors]);
  const sharing = useAsyncAction(() => shareRejectedRows(source, errors, company.country));
  return (
    <Section
      title={t("transfer.import.rejectedTitle", { count: rejectedCount })}
      description={t("transfer.import.rejectedHint")}
    >
      <Button
        variant="secondary"
        icon="download-outline"
        label={t("transfer.import.shareRejected")}
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
      <ErrorNotice error={sharing.error} />
      {errors.slice(0, visibleCount).map((error, index) => (
        <ListItem
          key={index}
          variant="plain"
          title={compact([
            t("transfer.import.row", { row: error.rowNumber }),
            error.cell?.column,
          ]).join(" · ")}
          description={error.cell?.text}
        >
          <AppText color="error">{translateError(error)}</AppText>
        </ListItem>
      ))}
      {errors.length > visibleCount && (
        <Button
          variant="text"
          label={t("common.showMore")}
          onPress={() => setVisibleCount(visibleCount + ERRORS_PER_PAGE)}
        />
      )}
    </Section>
  );
}
