import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DESTINATION_GROUPS, getDestinations } from "./destinations";
import { LinkItem } from "./LinkItem";
import { useSession } from "../../hooks/useSession";
import { Screen } from "../layout/Screen";
import { Section } from "../layout/Section";

/** Lists the destinations that have no bottom tab. */
export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, company } = useSession();
  const destinations = getDestinations(member.role).filter((destination) => !destination.tabName);
  const groups = DESTINATION_GROUPS.filter((group) =>
    destinations.some((destination) => destination.group === group),
  );
  return (
    <Screen title={t("common.navigation.more")} subtitle={company.name} width="form">
      {groups.map((group) => (
        <Section key={group} title={t(`common.navigationGroups.${group}`)}>
          {destinations
            .filter((destination) => destination.group === group)
            .map(({ key, href, icon }) => (
              <LinkItem key={key} href={href} icon={icon} title={t(`common.navigation.${key}`)} />
            ))}
        </Section>
      ))}
    </Screen>
  );
}
