import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Pressable, StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import type { FieldProps } from "./fieldProps";
import { MIN_TOUCH_SIZE, SPACING } from "../../theme/tokens";
import { AppText } from "../ui/AppText";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <AppText variant="labelLarge">{label}</AppText>
        {hint ? (
          <AppText variant="bodySmall" color="hintText">
            {hint}
          </AppText>
        ) : null}
      </Pressable>
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
    </View>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow label={label} hint={hint} value={field.value} onChange={field.onChange} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  texts: { flex: 1, gap: 2, justifyContent: "center", minHeight: MIN_TOUCH_SIZE },
});
