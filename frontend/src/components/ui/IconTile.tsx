import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "react-native-paper";

import type { IconName } from "./icons";
import { usePalette } from "../../theme/theme";
import { RADIUS, type Tone } from "../../theme/tokens";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** A decorative icon on a tinted square. */
export function IconTile({ icon, tone = "info", size = 40 }: IconTileProps): ReactNode {
  const colors = usePalette().tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: colors.fill }]}
    >
      <Icon source={icon} size={size * 0.55} color={colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.card },
});
