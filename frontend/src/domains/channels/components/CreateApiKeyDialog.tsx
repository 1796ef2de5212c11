import { API_KEY_SCOPES, apiKeyFieldsSchema } from "@bielora/core/channels/apiKey";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../../../components/forms/ChoiceField";
import { FormDialog } from "../../../components/forms/FormDialog";
import { SwitchField } from "../../../components/forms/SwitchField";
import { TextField } from "../../../components/forms/TextField";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";

interface CreateApiKeyDialogProps {
  onCreated(key: string): void;
  onClose(): void;
}

export function CreateApiKeyDialog({ onCreated, onClose }: CreateApiKeyDialogProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const form = useZodForm(apiKeyFieldsSchema, { label: "", scope: "stock", allowsChanges: false });
  const { control } = form;
  const scope = useWatch({ control, name: "scope" });
  return (
    <FormDialog
      title={t("channels.apiKeys.create")}
      submitLabel={t("channels.apiKeys.createConfirm")}
      form={form}
      onSubmit={async (fields) => {
        const { key } = await callOperation("channels", "createApiKey", fields);
        onCreated(key);
      }}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="label"
        autoFocus={isWide}
        label={t("channels.apiKeys.label")}
        hint={t("channels.apiKeys.labelHint")}
      />
      <ChoiceField
        control={control}
        name="scope"
        label={t("channels.apiKeys.scope")}
        hint={t(`channels.apiKeys.scopeHints.${scope}`)}
        options={API_KEY_SCOPES.map((value) => ({
          value,
          label: t(`channels.apiKeys.scopes.${value}`),
        }))}
      />
      {scope === "stock" && (
        <SwitchField
          control={control}
          name="allowsChanges"
          label={t("channels.apiKeys.allowChanges")}
          hint={t("channels.apiKeys.allowChangesHint")}
        />
      )}
    </FormDialog>
  );
}
