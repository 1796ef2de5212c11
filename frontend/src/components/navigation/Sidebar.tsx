import { groupBy } from "es-toolkit";
import { router, usePathname } from "expo-router";
import { usePreventRemoveContext } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, TouchableRipple } from "react-native-paper";

import { type Destination, getDestinations } from "./destinations";
import { useSession } from "../../hooks/useSession";
import { usePalette } from "../../theme/theme";
import { MIN_TOUCH_SIZE, RADIUS, SIDEBAR_WIDTH, SPACING } from "../../theme/tokens";
import { AppText } from "../ui/AppText";
import { BrandMark } from "../ui/BrandMark";

function SidebarItem({ destination }: { destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const isActive = `/${usePathname().split("/")[1]}` === destination.href;
  const colors = isActive ? palette.tones.info : { text: palette.secondaryText, fill: undefined };
  const { preventedRoutes } = usePreventRemoveContext();

  function openDestination(): void {
    const hasUnsavedChanges = Object.values(preventedRoutes).some((route) => route.preventRemove);
    // Replacing a form triggers its `DiscardChangesGuard`; navigating would only hide the form.
    if (hasUnsavedChanges) router.replace(destination.href);
    else router.navigate(destination.href);
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-current={isActive ? "page" : undefined}
      onPress={openDestination}
      style={[styles.item, { backgroundColor: colors.fill }]}
    >
      <View style={styles.itemContent}>
        <Icon source={destination.icon} size={22} color={colors.text} />
        <AppText variant="labelLarge" style={{ color: colors.text }}>
          {t(`common.navigation.${destination.key}`)}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

export function Sidebar(): ReactNode {
  const palette = usePalette();
  const { member, company } = useSession();
  const groups = groupBy(getDestinations(member.role), (destination) => destination.group);
  return (
    <View
      role="navigation"
      style={[styles.sidebar, { backgroundColor: palette.card, borderColor: palette.divider }]}
    >
      <View style={styles.brand}>
        <BrandMark size={40} />
        <View style={styles.brandTexts}>
          <AppText variant="titleMedium">Bielora</AppText>
          <AppText variant="bodySmall" color="secondaryText" numberOfLines={1}>
            {company.name}
          </AppText>
        </View>
      </View>
      <ScrollView>
        {Object.entries(groups).map(([group, destinations]) => (
          <View key={group} style={[styles.group, { borderColor: palette.divider }]}>
            {destinations.map((destination) => (
              <SidebarItem key={destination.key} destination={destination} />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: 1 },
  brand: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  brandTexts: { flex: 1 },
  group: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderTopWidth: 1 },
  item: { borderRadius: RADIUS.control },
  itemContent: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
  },
});
