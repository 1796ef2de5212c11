import { type Language, LANGUAGE_NAMES, LANGUAGES } from "@bielora/core/common/language";
import { getCompanyLanguage } from "@bielora/core/company/company";
import { useTranslation } from "react-i18next";

import type { Option } from "../../../components/ui/option";
import { useSession } from "../../../hooks/useSession";

/** The six languages, after a null option that follows the company's language. */
export function useLanguageOptions(): Option<Language | null>[] {
  const { t } = useTranslation();
  const companyLanguage = getCompanyLanguage(useSession().company);
  return [
    {
      value: null,
      label: t("access.profile.companyLanguage", { language: LANGUAGE_NAMES[companyLanguage] }),
    },
    ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
  ];
}
