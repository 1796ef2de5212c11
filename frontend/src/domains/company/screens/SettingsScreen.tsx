import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { LinkItem } from "../../../components/navigation/LinkItem";
import { useSession } from "../../../hooks/useSession";

const SECTIONS = [
  {
    key: "company",
    links: [
      { key: "details", href: "/settings/company", icon: "domain" },
      { key: "series", href: "/settings/series", icon: "numeric" },
      { key: "invoicing", href: "/settings/invoicing", icon: "file-document-edit-outline" },
    ],
  },
  {
    key: "connections",
    links: [
      { key: "apiKeys", href: "/settings/api-keys", icon: "key-outline" },
      { key: "catalogue", href: "/settings/catalogue", icon: "book-search-outline" },
    ],
  },
  {
    key: "data",
    links: [
      { key: "import", href: "/settings/import", icon: "tray-arrow-down" },
      { key: "export", href: "/settings/export", icon: "tray-arrow-up" },
    ],
  },
] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useSession();
  return (
    <Screen title={t("common.navigation.settings")} subtitle={company.name} width="form">
      {SECTIONS.map((section) => (
        <Section key={section.key} title={t(`company.settings.sections.${section.key}`)}>
          {section.links.map(({ key, href, icon }) => (
            <LinkItem
              key={key}
              href={href}
              icon={icon}
              title={t(`company.settings.${key}.title`)}
              description={t(`company.settings.${key}.description`)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
