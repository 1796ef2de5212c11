import { partFieldsSchema } from "@bielora/core/stock/part";
import { union } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { TextListField } from "../../../components/forms/TextListField";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { usePartFacets } from "../../../hooks/usePartSearch";
import { useZodForm } from "../../../hooks/useZodForm";
import { PrintLabelsDialog } from "../components/PrintLabelsDialog";

const binLabelsSchema = z.object({ locations: z.array(partFieldsSchema.shape.location).min(1) });

export function BinLabelsScreen(): ReactNode {
  const { t } = useTranslation();
  const usedLocations = usePartFacets().locations;
  const form = useZodForm(binLabelsSchema, { locations: [] });
  const [locationsToPrint, setLocationsToPrint] = useState<string[] | null>(null);
  return (
    <Screen
      title={t("labels.bins.title")}
      width="form"
      footer={
        <ButtonRow>
          <Button
            icon="printer-outline"
            label={t("labels.printMany")}
            onPress={form.handleSubmit(({ locations }) => setLocationsToPrint(locations))}
          />
        </ButtonRow>
      }
    >
      <Section description={t("labels.bins.description")}>
        <TextListField
          control={form.control}
          name="locations"
          label={t("labels.bins.field")}
          hint={t("labels.bins.hint")}
          numberOfLines={8}
        />
        {usedLocations.length > 0 && (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t("labels.bins.addUsed")}
              onPress={() =>
                form.setValue("locations", union(form.getValues("locations"), usedLocations), {
                  shouldValidate: true,
                })
              }
            />
          </ButtonRow>
        )}
      </Section>
      {locationsToPrint && (
        <PrintLabelsDialog
          subject={{ kind: "bins", locations: locationsToPrint }}
          onClose={() => setLocationsToPrint(null)}
        />
      )}
    </Screen>
  );
}
