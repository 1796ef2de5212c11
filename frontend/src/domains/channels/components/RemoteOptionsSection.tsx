import {
  type ConnectionSummary,
  type ConnectionValues,
  createConnectionSchema,
  hasRemoteOptions,
} from "@bielora/core/channels/connectionForm";
import { partition } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ProviderField } from "./ProviderField";
import { ErrorNotice } from "../../../components/feedback/Notice";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { useRequest } from "../../../hooks/useRequest";
import { callOperation } from "../../../services/callOperation";

interface RemoteOptionsSectionProps {
  form: UseFormReturn<ConnectionValues>;
  connection: ConnectionSummary;
}

/** The fields whose options come from the provider, given the values of the other fields. */
export function RemoteOptionsSection({ form, connection }: RemoteOptionsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { id: connectionId, provider, storedSecretKeys } = connection;
  const [remoteFields, localFields] = partition(provider.fields, hasRemoteOptions);
  const values = useWatch({ control: form.control });
  // Credentials that are still being typed are sent only on request.
  const [isRequested, setIsRequested] = useState(connection.isConnected || provider.usesOAuth);
  const isReady = createConnectionSchema(localFields, storedSecretKeys).safeParse(values).success;
  const selections = localFields
    .filter(({ type }) => type === "select")
    .map(({ key }) => values[key]);
  const requestKey = isRequested && isReady ? `options/${connectionId}/${selections.join()}` : null;
  const options = useRequest(requestKey, () =>
    callOperation("channels", "loadConnectionOptions", { connectionId, values: form.getValues() }),
  );

  async function requestOptions(): Promise<void> {
    if (!(await form.trigger(localFields.map(({ key }) => key)))) return;
    setIsRequested(true);
    options.retry();
  }

  return (
    <Section title={t("channels.connection.options", { provider: provider.name })}>
      <Button
        variant="secondary"
        icon="cloud-download-outline"
        label={t(options.data ? "common.reload" : "channels.connection.loadOptions")}
        isLoading={requestKey !== null && !options.data && !options.error}
        onPress={requestOptions}
      />
      <ErrorNotice error={options.error} />
      {remoteFields.map((field) => (
        <ProviderField
          key={field.key}
          control={form.control}
          connection={connection}
          field={field}
          options={options.data?.[field.key]}
        />
      ))}
    </Section>
  );
}
