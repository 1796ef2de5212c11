import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "../../../components/layout/Section";
import { StandaloneScreen } from "../../../components/layout/StandaloneScreen";
import { PasswordSignInForm } from "../components/PasswordSignInForm";

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <StandaloneScreen title="Bielora" subtitle={t("access.tagline")}>
      <Section>
        <PasswordSignInForm />
      </Section>
    </StandaloneScreen>
  );
}
