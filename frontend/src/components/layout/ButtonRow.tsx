import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { SPACING } from "../../theme/tokens";
import { ButtonStretchContext } from "../ui/Button";

/** A wrapping row of buttons. They share the width on a phone and align right on a desktop. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View style={styles.row}>
      <ButtonStretchContext value={!isWide}>{children}</ButtonStretchContext>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    gap: SPACING.sm,
  },
});
