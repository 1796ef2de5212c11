import { parseLabelPayload } from "@bielora/core/labels/labelPayload";
import type { ReactNode } from "react";
import { type FieldError, type FieldValues, useController } from "react-hook-form";

import { FieldFrame } from "../../../components/forms/FieldFrame";
import type { FieldProps } from "../../../components/forms/fieldProps";
import { TextBox } from "../../../components/forms/TextBox";
import { Chip } from "../../../components/ui/Chip";
import { ChipScroller } from "../../../components/ui/ChipScroller";
import { usePartFacets } from "../../../hooks/usePartSearch";

const MAX_SUGGESTION_COUNT = 8;

interface LocationInputProps {
  label: string;
  value: string;
  onChange(value: string): void;
  error?: FieldError;
}

function findSuggestions(locations: readonly string[], text: string): string[] {
  const prefix = text.trim().toLowerCase();
  if (!prefix || locations.includes(text)) return [];
  return locations
    .filter((location) => location.toLowerCase().startsWith(prefix))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Takes a bin's name, suggests the bins in use, and accepts a bin label from a keyboard scanner. */
export function LocationInput({ label, value, onChange, error }: LocationInputProps): ReactNode {
  const suggestions = findSuggestions(usePartFacets().locations, value);
  return (
    <FieldFrame label={label} error={error}>
      <TextBox
        label={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={({ nativeEvent }) => {
          const target = parseLabelPayload(nativeEvent.text);
          if (target?.kind === "bin") onChange(target.location);
        }}
        autoCapitalize="characters"
        autoCorrect={false}
        error={error !== undefined}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map((location) => (
            <Chip
              key={location}
              role="button"
              label={location}
              isSelected={false}
              onPress={() => onChange(location)}
            />
          ))}
        </ChipScroller>
      )}
    </FieldFrame>
  );
}

export function LocationField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <LocationInput
      label={label}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error}
    />
  );
}
