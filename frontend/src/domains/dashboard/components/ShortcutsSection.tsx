import { hasPermission } from "@bielora/core/access/permissions";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import { Section } from "../../../components/layout/Section";
import { AppText } from "../../../components/ui/AppText";
import { IconTile } from "../../../components/ui/IconTile";
import { useSession } from "../../../hooks/useSession";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../../theme/tokens";

const ACTIONS = [
  {
    labelKey: "common.navigation.counterSale",
    icon: "cash-register",
    href: "/counter-sale",
    permission: "orders.manage",
  },
  {
    labelKey: "orders.add",
    icon: "clipboard-plus-outline",
    href: "/orders/new",
    permission: "orders.manage",
  },
  {
    labelKey: "common.navigation.scan",
    icon: "qrcode-scan",
    href: "/scan",
    permission: "stock.read",
  },
  {
    labelKey: "dashboard.quickActions.addVehicle",
    icon: "tow-truck",
    href: "/vehicles/new",
    permission: "vehicles.write",
  },
  {
    labelKey: "dashboard.quickActions.addPart",
    icon: "package-variant-closed-plus",
    href: "/stock/new",
    permission: "stock.write",
  },
  {
    labelKey: "dashboard.quickActions.import",
    icon: "file-import-outline",
    href: "/settings/import",
    permission: "transfer.manage",
  },
] as const;

export function ShortcutsSection(): ReactNode {
  const { t } = useTranslation();
  const { role } = useSession().member;
  const actions = ACTIONS.filter((action) => hasPermission(role, action.permission));
  const columnCount = actions.length % 3 === 0 ? 3 : 2;
  return (
    <Section title={t("dashboard.quickActions.title")}>
      <View style={styles.grid}>
        {actions.map(({ labelKey, icon, href }) => (
          <TouchableRipple
            key={href}
            borderless
            role="button"
            aria-label={t(labelKey)}
            onPress={() => router.navigate(href)}
            style={[styles.action, { width: `${100 / columnCount}%` }]}
          >
            <View style={styles.content}>
              <IconTile icon={icon} size={MIN_TOUCH_SIZE} />
              <AppText variant="labelMedium" style={styles.label}>
                {t(labelKey)}
              </AppText>
            </View>
          </TouchableRipple>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  action: { borderRadius: RADIUS.control },
  content: { alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs, textAlign: "center" },
});
