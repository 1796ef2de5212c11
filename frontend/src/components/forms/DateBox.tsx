import { LOCALES } from "@bielora/core/common/language";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { DateBoxProps } from "./dateBoxProps";
import { PickerBox } from "./PickerBox";
import { useFormatters } from "../../hooks/useFormatters";
import { useLanguage } from "../../hooks/useLanguage";
import { ConfirmDialog } from "../feedback/ConfirmDialog";

/** Opens the platform's date picker: a system dialog on Android, a calendar in a dialog on iOS. */
export function DateBox({ label, value, onChange, isInvalid }: DateBoxProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const [draftDate, setDraftDate] = useState<Date | null>(null);

  function commitDate(date: Date): void {
    onChange(lightFormat(date, "yyyy-MM-dd"));
  }

  function openPicker(): void {
    const date = value ? parseISO(value) : new Date();
    if (Platform.OS === "android") {
      DateTimePickerAndroid.open({
        mode: "date",
        value: date,
        onValueChange: (_event, pickedDate) => commitDate(pickedDate),
      });
    } else {
      setDraftDate(date);
    }
  }

  return (
    <>
      <PickerBox
        label={label}
        icon="calendar"
        valueText={value ? formatDate(value) : undefined}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {draftDate && (
        <ConfirmDialog
          title={label}
          confirmLabel={t("common.done")}
          onConfirm={() => commitDate(draftDate)}
          onClose={() => setDraftDate(null)}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            locale={LOCALES[language]}
            value={draftDate}
            onValueChange={(_event, pickedDate) => setDraftDate(pickedDate)}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
