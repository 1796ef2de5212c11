/** Mid-tone series colours, with a contrast of at least 3:1 on both the light and the dark card. */
export const CHART_COLORS = { amber: "#D97706", green: "#16A34A", violet: "#8B5CF6" } as const;
