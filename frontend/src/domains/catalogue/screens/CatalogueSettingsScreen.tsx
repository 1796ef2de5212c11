import { CATALOGUE_CONNECTION_ID } from "@bielora/core/channels/connectionForm";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { RecordScreen } from "../../../components/layout/RecordScreen";
import { Screen } from "../../../components/layout/Screen";
import { navigateBack } from "../../../components/navigation/navigateBack";
import { AppText } from "../../../components/ui/AppText";
import { Button } from "../../../components/ui/Button";
import { callOperation } from "../../../services/callOperation";
import { ConnectionEditor } from "../../channels/components/ConnectionEditor";
import { ProviderList } from "../../channels/components/ProviderList";
import { useConnection } from "../../channels/hooks/useConnection";

function DisconnectButton({ onDisconnected }: { onDisconnected(): void }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t("catalogue.settings.disconnect");
  return (
    <ButtonRow>
      <Button
        isDestructive
        variant="secondary"
        label={label}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={label}
          message={t("catalogue.settings.disconnectMessage")}
          confirmLabel={t("common.remove")}
          onConfirm={async () => {
            await callOperation("catalogue", "disconnectProvider", null);
            onDisconnected();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ButtonRow>
  );
}

export function CatalogueSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useConnection(CATALOGUE_CONNECTION_ID);
  const title = t("company.settings.catalogue.title");

  async function selectProvider(providerId: string): Promise<void> {
    await callOperation("catalogue", "selectProvider", { providerId });
    source.retry();
  }

  if (source.data === null) {
    return (
      <Screen title={title} width="form">
        <AppText color="secondaryText">{t("catalogue.settings.introduction")}</AppText>
        <ProviderList kind="catalogue" onSelect={selectProvider} />
      </Screen>
    );
  }
  return (
    <RecordScreen title={title} source={source}>
      {(connection) => (
        <ConnectionEditor title={title} connection={connection} onSaved={navigateBack}>
          <DisconnectButton onDisconnected={source.retry} />
        </ConnectionEditor>
      )}
    </RecordScreen>
  );
}
