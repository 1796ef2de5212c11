import { Platform } from "react-native";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 8, card: 12, dialog: 16, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

export const TAB_BAR_HEIGHT = 60;
export const WIDE_LAYOUT_MIN_WIDTH = 1024;
export const SIDEBAR_WIDTH = 280;
export const CONTENT_WIDTH = { auth: 400, dialog: 520, form: 760, page: 1200 } as const;

export const CARD_SHADOW = "0px 1px 2px rgba(15, 23, 42, 0.06)";

export const FONT_FAMILY = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  monospace: Platform.select({ ios: "Menlo", default: "monospace" }),
};

export type Tone = "neutral" | "info" | "success" | "warning" | "danger";

export interface Palette {
  primary: string;
  onPrimary: string;
  secondary: string;
  error: string;
  background: string;
  card: string;
  text: string;
  secondaryText: string;
  hintText: string;
  divider: string;
  tones: Record<Tone, { text: string; fill: string }>;
}

export const LIGHT_PALETTE: Palette = {
  primary: "#2563EB",
  onPrimary: "#FFFFFF",
  secondary: "#0E7490",
  error: "#DC2626",
  background: "#F8FAFC",
  card: "#FFFFFF",
  text: "#0F172A",
  secondaryText: "#475569",
  hintText: "#64748B",
  divider: "#E2E8F0",
  tones: {
    neutral: { text: "#475569", fill: "#F1F5F9" },
    info: { text: "#1D4ED8", fill: "#DBEAFE" },
    success: { text: "#15803D", fill: "#DCFCE7" },
    warning: { text: "#B45309", fill: "#FEF3C7" },
    danger: { text: "#B91C1C", fill: "#FEE2E2" },
  },
};

export const DARK_PALETTE: Palette = {
  primary: "#60A5FA",
  onPrimary: "#0F172A",
  secondary: "#22D3EE",
  error: "#F87171",
  background: "#0F172A",
  card: "#1E293B",
  text: "#F8FAFC",
  secondaryText: "#CBD5E1",
  hintText: "#94A3B8",
  divider: "#334155",
  tones: {
    neutral: { text: "#E2E8F0", fill: "#334155" },
    info: { text: "#DBEAFE", fill: "#1E3A8A" },
    success: { text: "#DCFCE7", fill: "#14532D" },
    warning: { text: "#FEF3C7", fill: "#78350F" },
    danger: { text: "#FEE2E2", fill: "#7F1D1D" },
  },
};
