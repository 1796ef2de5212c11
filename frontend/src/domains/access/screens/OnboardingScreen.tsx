import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorState } from "../../../components/feedback/ErrorState";
import { Skeleton } from "../../../components/feedback/Skeleton";
import { Section } from "../../../components/layout/Section";
import { StandaloneScreen } from "../../../components/layout/StandaloneScreen";
import { Button } from "../../../components/ui/Button";
import { callOperation } from "../../../services/callOperation";
import { useSessionStore } from "../../../store/session";
import { signOut } from "../../../store/sessionSync";
import { CompanySetupForm } from "../../company/components/CompanySetupForm";
import { DeleteAccountButton } from "../components/DeleteAccountButton";
import { InvitationList } from "../components/InvitationList";
import { MailboxConfirmation } from "../components/MailboxConfirmation";
import { useAccessRequest } from "../hooks/useAccessRequest";

/** For a user with no company: offers a waiting invitation, or else Company setup. */
export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useSessionStore((session) => (session.status === "noCompany" ? session.email : ""));
  const pending = useAccessRequest(() => callOperation("access", "listInvitations", {}));
  const [prefersOwnCompany, setPrefersOwnCompany] = useState(false);

  const accountActions = (
    <View>
      <Button variant="text" label={t("access.signOut")} onPress={signOut} />
      <DeleteAccountButton />
    </View>
  );

  if (!pending.data) {
    return (
      <StandaloneScreen title="Bielora">
        {pending.error ? (
          <ErrorState error={pending.error} onRetry={pending.retry} />
        ) : (
          <Skeleton rowCount={2} />
        )}
        {pending.error && accountActions}
      </StandaloneScreen>
    );
  }
  if (pending.data.count === 0 || prefersOwnCompany) {
    return (
      <StandaloneScreen title={t("company.setup.title")} subtitle={t("company.setup.subtitle")}>
        <CompanySetupForm />
        {accountActions}
      </StandaloneScreen>
    );
  }
  return (
    <StandaloneScreen title={t("access.invitation.title")}>
      <Section>
        {pending.data.invitations.length > 0 ? (
          <InvitationList invitations={pending.data.invitations} />
        ) : (
          <MailboxConfirmation email={email} onConfirmed={pending.retry} />
        )}
      </Section>
      <Button
        variant="secondary"
        label={t("company.setup.ownCompany")}
        onPress={() => setPrefersOwnCompany(true)}
      />
      {accountActions}
    </StandaloneScreen>
  );
}
