import { API_KEYS, type ApiKey } from "@bielora/core/channels/apiKey";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/feedback/ConfirmDialog";
import { Dialog } from "../../../components/feedback/Dialog";
import { EmptyState } from "../../../components/feedback/EmptyState";
import { Notice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { RecordList } from "../../../components/ui/RecordList";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { callOperation } from "../../../services/callOperation";
import { getServices } from "../../../services/services";
import { ApiKeyItem } from "../components/ApiKeyItem";
import { CopyableValue } from "../components/CopyableValue";
import { CreateApiKeyDialog } from "../components/CreateApiKeyDialog";

function NewKeyDialog({ value, onClose }: { value: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t("channels.apiKeys.created")}
      onClose={onClose}
      actions={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Notice tone="warning" message={t("channels.apiKeys.shownOnce")} />
      <CopyableValue label={t("channels.apiKeys.key")} value={value} />
    </Dialog>
  );
}

function CreateKeyButton(): ReactNode {
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [newKey, setNewKey] = useState<string | null>(null);
  return (
    <ButtonRow>
      <Button
        icon="plus"
        label={t("channels.apiKeys.create")}
        onPress={() => setIsFormOpen(true)}
      />
      {isFormOpen && (
        <CreateApiKeyDialog onCreated={setNewKey} onClose={() => setIsFormOpen(false)} />
      )}
      {!isFormOpen && newKey !== null && (
        <NewKeyDialog value={newKey} onClose={() => setNewKey(null)} />
      )}
    </ButtonRow>
  );
}

export function ApiKeysScreen(): ReactNode {
  const { t } = useTranslation();
  const source = usePagedQuery({ collection: API_KEYS, orderBy: ["createdAt", "desc"] });
  const [keyToRevoke, setKeyToRevoke] = useState<ApiKey | null>(null);
  return (
    <Screen
      title={t("company.settings.apiKeys.title")}
      width="form"
      isScrollable={false}
      footer={<CreateKeyButton />}
    >
      <RecordList
        source={source}
        header={
          <Section>
            <CopyableValue
              label={t("channels.apiKeys.documentUrl")}
              value={`${getServices().functionsUrl}/api/v1/openapi.json`}
              hint={t("channels.apiKeys.documentHint")}
            />
          </Section>
        }
        emptyState={
          <EmptyState
            icon="key-outline"
            title={t("channels.apiKeys.emptyTitle")}
            description={t("channels.apiKeys.emptyDescription")}
          />
        }
        renderRecord={(apiKey) => (
          <ApiKeyItem apiKey={apiKey} onRevoke={() => setKeyToRevoke(apiKey)} />
        )}
      />
      {keyToRevoke && (
        <ConfirmDialog
          isDestructive
          title={t("channels.apiKeys.revokeNamed", { label: keyToRevoke.label })}
          message={t("channels.apiKeys.revokeMessage")}
          confirmLabel={t("channels.apiKeys.revoke")}
          onConfirm={() => callOperation("channels", "revokeApiKey", { keyId: keyToRevoke.id })}
          onClose={() => setKeyToRevoke(null)}
        />
      )}
    </Screen>
  );
}
