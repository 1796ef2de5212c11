import type { ErrorDetails } from "@bielora/core/common/errors";
import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState } from "./EmptyState";
import { translateError } from "../../i18n/i18n";
import { Row } from "../layout/Row";
import { SectionContext } from "../layout/SectionContext";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";

interface ErrorStateProps {
  error: ErrorDetails;
  onRetry?(): void;
}

/** Takes one row inside a `Section`, since several sections of a screen fail together offline. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isInSection = useContext(SectionContext);
  if (isInSection) {
    return (
      <Row>
        <AppText color="secondaryText" style={styles.message}>
          {translateError(error)}
        </AppText>
        {onRetry && (
          <IconButton icon="refresh" variant="tonal" label={t("common.retry")} onPress={onRetry} />
        )}
      </Row>
    );
  }
  const isOffline = error.code === "connection-required";
  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      tone={isOffline ? "warning" : "danger"}
      title={t("common.loadFailed")}
      description={translateError(error)}
      action={onRetry && <Button variant="secondary" label={t("common.retry")} onPress={onRetry} />}
    />
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
