import { setStringAsync } from "expo-clipboard";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FieldFrame } from "../../../components/forms/FieldFrame";
import { AppText } from "../../../components/ui/AppText";
import { IconButton } from "../../../components/ui/IconButton";
import { usePalette } from "../../../theme/theme";
import { RADIUS, SPACING } from "../../../theme/tokens";

interface CopyableValueProps {
  label: string;
  value: string;
  hint?: string;
}

export function CopyableValue({ label, value, hint }: CopyableValueProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <FieldFrame label={label} hint={hint}>
      <View style={[styles.box, { backgroundColor: palette.tones.neutral.fill }]}>
        <AppText selectable isMonospace style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon={isCopied ? "check" : "content-copy"}
          label={t(isCopied ? "channels.copy.done" : "channels.copy.action")}
          onPress={async () => setIsCopied(await setStringAsync(value))}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.control },
  value: { flex: 1, minWidth: 0, padding: SPACING.md },
});
