import type { ReactNode } from "react";
import { useTheme } from "react-native-paper";

import type { DateBoxProps } from "./dateBoxProps";
import { usePalette } from "../../theme/theme";
import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../theme/tokens";

export function DateBox({ label, value, onChange, isInvalid }: DateBoxProps): ReactNode {
  const palette = usePalette();
  const isDark = useTheme().dark;
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={isInvalid}
      max="9999-12-31"
      value={value ?? ""}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        height: MIN_TOUCH_SIZE,
        paddingInline: SPACING.lg,
        border: `1px solid ${isInvalid ? palette.error : palette.hintText}`,
        borderRadius: RADIUS.control,
        background: palette.card,
        color: palette.text,
        colorScheme: isDark ? "dark" : "light",
        font: `16px ${FONT_FAMILY.regular}`,
      }}
    />
  );
}
