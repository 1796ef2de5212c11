import type { ErrorBoundaryProps } from "expo-router";
import { type ReactNode, useEffect } from "react";

import { ErrorState } from "./ErrorState";
import { AppThemeProvider } from "../layout/AppThemeProvider";
import { StandaloneScreen } from "../layout/StandaloneScreen";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => console.error("Unexpected error:", error), [error]);
  return (
    <AppThemeProvider>
      <StandaloneScreen title="Bielora">
        <ErrorState error={{ code: "unexpected", params: {} }} onRetry={retry} />
      </StandaloneScreen>
    </AppThemeProvider>
  );
}
