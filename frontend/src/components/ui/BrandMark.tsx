import { Image } from "expo-image";
import type { ReactNode } from "react";

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={require("../../../assets/favicon.png")}
      accessibilityLabel="Bielora"
      style={{ width: size, height: size }}
    />
  );
}
