import type { Hulk } from "@bielora/core/vehicles/vehicle";
import type { ReactNode } from "react";

import { Section } from "../../../components/layout/Section";
import { DetailRow } from "../../../components/ui/DetailRow";
import { useFormatters } from "../../../hooks/useFormatters";
import { useWasteTexts } from "../../waste/hooks/useWasteTexts";
import { describeHulk } from "../services/describeVehicle";

export function HulkSection({ hulk }: { hulk: Hulk }): ReactNode {
  const texts = useWasteTexts();
  const formatters = useFormatters();
  return (
    <Section title={texts.kinds.hulkSent}>
      {describeHulk(hulk, texts, formatters).map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Section>
  );
}
