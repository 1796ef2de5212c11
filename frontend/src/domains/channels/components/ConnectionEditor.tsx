import {
  type ConnectionSummary,
  createConnectionSchema,
  fillConnectionValues,
  hasRemoteOptions,
} from "@bielora/core/channels/connectionForm";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuthorizeButton } from "./AuthorizeButton";
import { CopyableValue } from "./CopyableValue";
import { ProviderField } from "./ProviderField";
import { RemoteOptionsSection } from "./RemoteOptionsSection";
import { Notice } from "../../../components/feedback/Notice";
import { FormScreen } from "../../../components/forms/FormScreen";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Badge } from "../../../components/ui/Badge";
import { useLanguage } from "../../../hooks/useLanguage";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { showToast } from "../../../store/toast";

interface ConnectionEditorProps {
  title: string;
  connection: ConnectionSummary;
  onSaved(): void;
  /** Shown after the provider's fields. */
  children?: ReactNode;
}

function ProviderSection({
  connection: { provider, isConnected },
  children,
}: Pick<ConnectionEditorProps, "connection" | "children">): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Section
      title={provider.name}
      description={provider.summary[language]}
      action={isConnected && <Badge tone="success" label={t("channels.connection.connected")} />}
    >
      {provider.isBeta && <Notice tone="warning" message={t("channels.providers.betaNotice")} />}
      {children}
    </Section>
  );
}

function ConnectionForm({
  connection,
  children,
  ...screenProps
}: ConnectionEditorProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { provider, manualWebhook } = connection;
  const localFields = provider.fields.filter((field) => !hasRemoteOptions(field));
  const form = useZodForm(
    createConnectionSchema(provider.fields, connection.storedSecretKeys),
    fillConnectionValues(provider.fields, connection.settings),
  );
  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t("channels.connection.testAndSave")}
      onSubmit={async (values) => {
        await callOperation("channels", "saveConnection", { connectionId: connection.id, values });
        showToast(t("channels.connection.testPassed", { provider: provider.name }));
      }}
    >
      <ProviderSection connection={connection}>
        {localFields.map((field) => (
          <ProviderField
            key={field.key}
            control={form.control}
            connection={connection}
            field={field}
          />
        ))}
      </ProviderSection>
      {provider.fields.some(hasRemoteOptions) && (
        <RemoteOptionsSection form={form} connection={connection} />
      )}
      {manualWebhook && (
        <Section>
          <CopyableValue
            label={t("channels.connection.webhookUrl")}
            value={manualWebhook.url}
            hint={manualWebhook.instructions[language]}
          />
        </Section>
      )}
      {provider.usesOAuth && (
        <Section description={t("channels.connection.signedIn", { provider: provider.name })}>
          <AuthorizeButton connection={connection} />
        </Section>
      )}
      {children}
    </FormScreen>
  );
}

/** A whole screen that connects any provider, driven only by the provider's descriptor. */
export function ConnectionEditor(props: ConnectionEditorProps): ReactNode {
  const { t } = useTranslation();
  const { title, connection } = props;
  if (connection.isAuthorized) {
    // The key replaces a form that opened with cached settings once the current ones arrive.
    return <ConnectionForm key={Object.entries(connection.settings).sort().join()} {...props} />;
  }
  return (
    <Screen title={title} width="form" footer={<AuthorizeButton connection={connection} />}>
      <ProviderSection connection={connection}>
        <Notice
          message={t("channels.connection.signInHint", { provider: connection.provider.name })}
        />
      </ProviderSection>
    </Screen>
  );
}
