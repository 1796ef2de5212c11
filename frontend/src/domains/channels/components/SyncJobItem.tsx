import type { SyncJob } from "@bielora/core/channels/syncJob";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SyncJobBadge } from "./SyncJobBadge";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { IconButton } from "../../../components/ui/IconButton";
import { ListItem } from "../../../components/ui/ListItem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePermission } from "../../../hooks/useSession";
import { translateError } from "../../../i18n/i18n";
import { callOperation } from "../../../services/callOperation";
import { SPACING } from "../../../theme/tokens";

interface SyncJobItemProps {
  job: SyncJob;
  title: string;
  description?: string;
  variant?: "card" | "plain";
  onPress?(): void;
}

/** A job's state, with the reason and a Retry button after an error. */
export function SyncJobItem({ job, ...itemProps }: SyncJobItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const canRetry = usePermission("channels.manage") && job.error !== null;
  const retry = useAsyncAction(() => callOperation("channels", "retrySyncJob", { jobId: job.id }));
  const error = retry.error ?? job.error;
  const retryButton = (
    <IconButton
      icon="refresh"
      variant="tonal"
      label={t("common.retry")}
      isDisabled={retry.isRunning}
      onPress={retry.run}
    />
  );
  return (
    <ListItem {...itemProps} actions={canRetry && retryButton}>
      <Row>
        <SyncJobBadge job={job} />
        <AppText variant="bodySmall" color="hintText">
          {job.error && job.nextAttemptAt
            ? t("channels.jobs.nextAttempt", { time: formatDateTime(job.nextAttemptAt) })
            : formatDateTime(job.updatedAt)}
        </AppText>
      </Row>
      {error && <AppText style={styles.reason}>{translateError(error)}</AppText>}
      {job.error && job.isListed && (
        <AppText variant="labelLarge" style={styles.reason}>
          {t("channels.jobs.stillListed")}
        </AppText>
      )}
    </ListItem>
  );
}

const styles = StyleSheet.create({ reason: { paddingRight: SPACING.sm } });
