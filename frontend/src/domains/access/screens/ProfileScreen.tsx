import type { Language } from "@bielora/core/common/language";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice, Notice } from "../../../components/feedback/Notice";
import { Select } from "../../../components/forms/SelectField";
import { Screen } from "../../../components/layout/Screen";
import { Section } from "../../../components/layout/Section";
import { LinkItem } from "../../../components/navigation/LinkItem";
import { Badge } from "../../../components/ui/Badge";
import { IconButton } from "../../../components/ui/IconButton";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { useSession } from "../../../hooks/useSession";
import { callOperation } from "../../../services/callOperation";
import { AccountSection } from "../components/AccountSection";
import { NameDialog } from "../components/NameDialog";
import { PhoneSection } from "../components/PhoneSection";
import { useAccessRequest } from "../hooks/useAccessRequest";
import { useIsSmsAvailable } from "../hooks/useIsSmsAvailable";
import { useLanguageOptions } from "../hooks/useLanguageOptions";
import { saveProfile } from "../services/saveProfile";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, company } = useSession();
  const languageOptions = useLanguageOptions();
  const isSmsAvailable = useIsSmsAvailable();
  const invitationCount =
    useAccessRequest(() => callOperation("access", "listInvitations", {})).data?.count ?? 0;
  const [isEditingName, setIsEditingName] = useState(false);
  const languageChange = useAsyncAction((language: Language | null) => saveProfile({ language }));
  return (
    <Screen title={t("common.navigation.profile")} subtitle={company.name} width="form">
      <ListItem
        title={member.displayName}
        description={member.email}
        leading={<IconTile icon="account-outline" />}
        actions={
          <IconButton
            icon="pencil-outline"
            label={t("access.profile.editName")}
            onPress={() => setIsEditingName(true)}
          />
        }
      >
        <Badge tone="info" label={t(`access.roles.${member.role}`)} />
      </ListItem>
      <Section>
        <Select
          label={t("access.language")}
          options={languageOptions}
          value={member.language}
          onChange={languageChange.run}
          hint={t("access.profile.languageHint")}
        />
        <ErrorNotice error={languageChange.error} />
      </Section>
      <Section>
        <LinkItem href="/sync" icon="cloud-sync-outline" title={t("offline.title")} />
      </Section>
      <AccountSection />
      {/* These appear after a server response, so they come last and shift no control. */}
      {isSmsAvailable && <PhoneSection />}
      {invitationCount > 0 && <Notice message={t("access.invitation.otherCompany")} />}
      {isEditingName && <NameDialog onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
