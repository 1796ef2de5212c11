import type { ApiKey } from "@bielora/core/channels/apiKey";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../../../components/layout/Row";
import { AppText } from "../../../components/ui/AppText";
import { Badge } from "../../../components/ui/Badge";
import { IconButton } from "../../../components/ui/IconButton";
import { ListItem } from "../../../components/ui/ListItem";
import { useFormatters } from "../../../hooks/useFormatters";

export function ApiKeyItem({ apiKey, onRevoke }: { apiKey: ApiKey; onRevoke(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { label, lastUsedAt, revokedAt } = apiKey;
  return (
    <ListItem
      title={label}
      description={
        lastUsedAt
          ? t("channels.apiKeys.lastUsed", { time: formatDateTime(lastUsedAt) })
          : t("channels.apiKeys.neverUsed")
      }
      actions={
        !revokedAt && (
          <IconButton
            icon="cancel"
            label={t("channels.apiKeys.revokeNamed", { label })}
            onPress={onRevoke}
          />
        )
      }
    >
      <AppText variant="bodySmall" color="hintText">
        {t("channels.apiKeys.origin", {
          suffix: apiKey.suffix,
          date: formatDate(apiKey.createdAt),
        })}
      </AppText>
      <Row>
        <Badge
          tone={revokedAt ? "neutral" : "info"}
          label={t(`channels.apiKeys.scopes.${apiKey.scope}`)}
        />
        {apiKey.allowsChanges && (
          <Badge
            tone={revokedAt ? "neutral" : "warning"}
            label={t("channels.apiKeys.allowsChanges")}
          />
        )}
        {revokedAt && <Badge tone="danger" label={t("channels.apiKeys.revoked")} />}
      </Row>
    </ListItem>
  );
}
