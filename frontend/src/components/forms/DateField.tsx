import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DateBox } from "./DateBox";
import { FieldFrame } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";
import { IconButton } from "../ui/IconButton";

/** Edits a calendar date (`YYYY-MM-DD`). The empty value is null. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  isClearable,
  ...frameProps
}: FieldProps<Values> & { isClearable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame {...frameProps} ref={ref} error={fieldState.error}>
      <View style={styles.row}>
        <View style={styles.box}>
          <DateBox
            label={frameProps.label}
            value={value}
            onChange={onChange}
            isInvalid={fieldState.invalid}
          />
        </View>
        {isClearable && value ? (
          <IconButton icon="close" label={t("common.clear")} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row" }, box: { flex: 1 } });
