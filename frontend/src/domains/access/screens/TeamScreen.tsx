import { type Member, MEMBERS } from "@bielora/core/access/member";
import { sortBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { NoMatchState } from "../../../components/feedback/NoMatchState";
import { Row } from "../../../components/layout/Row";
import { Screen } from "../../../components/layout/Screen";
import { Badge } from "../../../components/ui/Badge";
import { IconTile } from "../../../components/ui/IconTile";
import { ListItem } from "../../../components/ui/ListItem";
import { RecordList } from "../../../components/ui/RecordList";
import { usePagedQuery } from "../../../hooks/usePagedQuery";
import { useSession } from "../../../hooks/useSession";
import { InviteDialog } from "../components/InviteDialog";
import { MemberDialog } from "../components/MemberDialog";

function MemberItem({ member, onPress }: { member: Member; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isInvited = member.status === "invited";
  return (
    <ListItem
      title={member.displayName}
      description={isInvited ? undefined : member.email}
      leading={
        <IconTile
          icon={isInvited ? "email-outline" : "account-outline"}
          tone={isInvited ? "warning" : "info"}
        />
      }
      onPress={onPress}
    >
      <Row>
        <Badge tone="info" label={t(`access.roles.${member.role}`)} />
        {isInvited && <Badge tone="warning" label={t("access.team.invited")} />}
        {member.id === userId && <Badge label={t("access.team.you")} />}
      </Row>
    </ListItem>
  );
}

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const team = usePagedQuery({
    collection: MEMBERS,
    where: [["status", "in", ["active", "invited"]]],
  });
  const [isInviting, setIsInviting] = useState(false);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  return (
    <Screen
      title={t("common.navigation.team")}
      subtitle={team.data && t("access.team.count", { count: team.data.length })}
      width="form"
      isScrollable={false}
      actions={[
        {
          icon: "account-plus-outline",
          label: t("access.team.invite"),
          isPrimary: true,
          onPress: () => setIsInviting(true),
        },
      ]}
    >
      <RecordList
        source={{ ...team, data: team.data && sortBy(team.data, ["status", "displayName"]) }}
        renderRecord={(member) => (
          <MemberItem member={member} onPress={() => setSelectedMember(member)} />
        )}
        emptyState={<NoMatchState />}
      />
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
      {selectedMember && (
        <MemberDialog member={selectedMember} onClose={() => setSelectedMember(null)} />
      )}
    </Screen>
  );
}
