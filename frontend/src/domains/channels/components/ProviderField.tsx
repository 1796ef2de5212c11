import type { ConnectionSummary, ConnectionValues } from "@bielora/core/channels/connectionForm";
import type { SettingField, SettingOption } from "@bielora/core/channels/provider";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { PasswordField } from "../../../components/forms/PasswordField";
import { SelectField } from "../../../components/forms/SelectField";
import { TextField } from "../../../components/forms/TextField";
import { useLanguage } from "../../../hooks/useLanguage";

interface ProviderFieldProps {
  control: Control<ConnectionValues>;
  connection: ConnectionSummary;
  field: SettingField;
  options?: readonly SettingOption[];
}

/** Renders one field of a provider's settings descriptor. */
export function ProviderField({
  control,
  connection,
  field,
  options = field.options ?? [],
}: ProviderFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = field.label[language];
  const props = {
    control,
    name: field.key,
    label: field.isRequired ? label : t("channels.connection.optionalField", { label }),
    hint: field.hint?.[language],
  };
  switch (field.type) {
    case "select": {
      const emptyOptions = field.isRequired ? [] : [{ value: "", label: t("common.none") }];
      return <SelectField {...props} options={[...emptyOptions, ...options]} />;
    }
    case "secret": {
      const isStored = connection.storedSecretKeys.includes(field.key);
      const hint = isStored ? t("channels.connection.secretStored") : props.hint;
      return <PasswordField {...props} hint={hint} autoComplete="off" />;
    }
    case "url":
      return <TextField {...props} kind="url" readOnly={Boolean(connection.settings[field.key])} />;
    case "multiline":
      return <TextField {...props} multiline />;
    case "text":
      return <TextField {...props} autoCapitalize="none" autoCorrect={false} />;
  }
}
