import { COUNTRY_CODES, getCountryName } from "@bielora/core/company/countryNames";
import { type ReactNode, useMemo } from "react";
import type { FieldValues } from "react-hook-form";

import type { FieldProps } from "./fieldProps";
import { SelectField } from "./SelectField";
import { useLanguage } from "../../hooks/useLanguage";

export function CountryField<Values extends FieldValues>({
  countries = COUNTRY_CODES,
  ...fieldProps
}: FieldProps<Values> & { countries?: readonly string[] }): ReactNode {
  const language = useLanguage();
  const options = useMemo(() => {
    const collator = new Intl.Collator(language);
    return countries
      .map((country) => ({ value: country, label: getCountryName(country, language) }))
      .sort((first, second) => collator.compare(first.label, second.label));
  }, [countries, language]);
  return <SelectField {...fieldProps} options={options} />;
}
