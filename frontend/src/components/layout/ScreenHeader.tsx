import { useIsFocused, useRoute } from "expo-router";
import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDocumentTitle } from "../../hooks/useDocumentTitle";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { SPACING } from "../../theme/tokens";
import { isDestinationRoute } from "../navigation/destinations";
import { navigateBack } from "../navigation/navigateBack";
import { TabScreenContext } from "../navigation/TabScreenContext";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import type { IconName } from "../ui/icons";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Labelled buttons on a desktop and icon buttons on a phone, where at most three fit. */
  actions?: { icon: IconName; label: string; onPress(): void; isPrimary?: boolean }[];
}

export function ScreenHeader({ title, subtitle, actions = [] }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const isTabScreen = useContext(TabScreenContext);
  const route = useRoute();
  const hasBackButton = !isTabScreen && !(isWide && isDestinationRoute(route.name));
  useDocumentTitle(title, useIsFocused());
  return (
    <View
      style={[
        styles.header,
        isWide && styles.wideHeader,
        hasBackButton && styles.headerWithBackButton,
      ]}
    >
      {hasBackButton && (
        <IconButton icon="arrow-left" label={t("common.back")} onPress={navigateBack} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isWide || isTabScreen ? "headlineSmall" : "titleLarge"}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions.map(({ isPrimary, ...action }) =>
        isWide ? (
          <Button key={action.label} {...action} variant={isPrimary ? "primary" : "secondary"} />
        ) : (
          <IconButton key={action.label} {...action} variant={isPrimary ? "primary" : "plain"} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 72,
    paddingVertical: SPACING.sm,
  },
  wideHeader: { minHeight: 96, paddingTop: SPACING.xl, paddingBottom: SPACING.lg },
  titles: { flex: 1 },
  headerWithBackButton: { marginLeft: -SPACING.md },
});
