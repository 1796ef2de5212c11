import type { ReactNode } from "react";
import type { TextProps } from "react-native";
import { type MD3TypescaleKey, Text } from "react-native-paper";

import { usePalette } from "../../theme/theme";
import { FONT_FAMILY } from "../../theme/tokens";

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: `${MD3TypescaleKey}`;
  color?: "text" | "secondaryText" | "hintText" | "primary" | "error";
  /** For VINs, references and stock numbers. */
  isMonospace?: boolean;
}

export function AppText({
  variant = "bodyMedium",
  color = "text",
  isMonospace = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      variant={variant}
      style={[
        // `minWidth` lets a browser break a long word, such as an e-mail address, as a phone does.
        { color: palette[color], flexShrink: 1, minWidth: 0 },
        isMonospace && { fontFamily: FONT_FAMILY.monospace },
        style,
      ]}
    />
  );
}
