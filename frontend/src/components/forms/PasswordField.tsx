import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native-paper";

import { TextField, type TextFieldProps } from "./TextField";

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          accessibilityLabel={t(isVisible ? "common.hide" : "common.show")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
