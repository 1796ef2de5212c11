import type { ErrorDetails } from "@bielora/core/common/errors";
import { getCommandPhotoIds, type QueuedCommand } from "@bielora/core/offline/queuedCommand";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "react-native-paper";

import { RejectedCommandActions } from "./RejectedCommandActions";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { Card } from "../../../components/ui/Card";
import { DetailRow } from "../../../components/ui/DetailRow";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";
import { usePalette } from "../../../theme/theme";
import { SPACING } from "../../../theme/tokens";
import { PhotoThumbnail } from "../../photos/components/PhotoThumbnail";
import { useCommandDescription } from "../hooks/useCommandDescription";
import { useCommandSubject } from "../hooks/useCommandSubject";

/** Replaces the stored reason, whose advice no longer applies once the record is deleted. */
const DELETED_RECORD_ERROR: ErrorDetails = { code: "not-found", params: {} };

/** A waiting command shows its values on request. A rejected one adds the reason and its actions. */
export function CommandCard({ command }: { command: QueuedCommand }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDateTime } = useFormatters();
  const { title, values, href } = useCommandDescription(command);
  const subject = useCommandSubject(command);
  const [isExpanded, setIsExpanded] = useState(false);
  const isRejected = command.status === "rejected";
  const chevron = isExpanded ? "chevron-up" : "chevron-down";
  return (
    <Card testID={`${command.status}-command`} style={styles.card}>
      <ListItem
        variant="plain"
        title={title}
        description={subject.name}
        trailing={!isRejected && <Icon source={chevron} size={24} color={palette.hintText} />}
        onPress={isRejected ? undefined : () => setIsExpanded(!isExpanded)}
      >
        <Row style={styles.status}>
          {isRejected ? (
            <Badge tone="danger" label={t("offline.rejected")} />
          ) : (
            <Badge tone="warning" icon="cloud-upload-outline" label={t("offline.pending")} />
          )}
          <AppText variant="bodySmall" color="hintText">
            {formatDateTime(command.submittedAt)}
          </AppText>
        </Row>
      </ListItem>
      {isRejected && (
        <ErrorNotice error={subject.status === "deleted" ? DELETED_RECORD_ERROR : command.error} />
      )}
      {(isRejected || isExpanded) && (
        <>
          {values.map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
          <CommandPhotos photoIds={getCommandPhotoIds(command)} />
        </>
      )}
      {isRejected && (
        <RejectedCommandActions
          command={command}
          href={href}
          canReopen={subject.status === "available"}
        />
      )}
    </Card>
  );
}

function CommandPhotos({ photoIds }: { photoIds: string[] }): ReactNode {
  if (photoIds.length === 0) return null;
  return (
    <Row>
      {photoIds.map((photoId) => (
        <PhotoThumbnail key={photoId} photoId={photoId} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  status: { marginTop: SPACING.xs },
});
