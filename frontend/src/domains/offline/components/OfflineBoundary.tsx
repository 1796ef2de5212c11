import type { ReactNode } from "react";

export function OfflineBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}
