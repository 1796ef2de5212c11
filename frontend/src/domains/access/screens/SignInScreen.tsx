import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Section } from "../../../components/layout/Section";
import { StandaloneScreen } from "../../../components/layout/StandaloneScreen";
import { Button } from "../../../components/ui/Button";
import { SegmentedControl } from "../../../components/ui/SegmentedControl";
import { CodeSignInForm } from "../components/CodeSignInForm";
import { PasswordResetForm } from "../components/PasswordResetForm";
import { PasswordSignInForm } from "../components/PasswordSignInForm";
import { SignUpForm } from "../components/SignUpForm";

const FORM_BY_MODE = {
  password: PasswordSignInForm,
  code: CodeSignInForm,
  signUp: SignUpForm,
  reset: PasswordResetForm,
};

type Mode = keyof typeof FORM_BY_MODE;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  // The link in an invitation carries the invited address.
  const { email: invitedEmail } = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(invitedEmail ?? "");
  const [mode, setMode] = useState<Mode>(invitedEmail ? "code" : "password");
  const Form = FORM_BY_MODE[mode];
  const form = <Form initialEmail={email} onEmailChange={setEmail} />;

  return (
    <StandaloneScreen title="Bielora" subtitle={t("access.tagline")}>
      {mode === "signUp" || mode === "reset" ? (
        <>
          <Section title={t(`access.${mode}.title`)}>{form}</Section>
          <Button
            variant="text"
            label={t("access.signIn.back")}
            onPress={() => setMode("password")}
          />
        </>
      ) : (
        <>
          <Section>
            <SegmentedControl<Mode>
              label={t("access.signIn.method")}
              options={[
                { value: "password", label: t("access.password") },
                { value: "code", label: t("access.code.label") },
              ]}
              value={mode}
              onChange={setMode}
            />
            {form}
          </Section>
          <View>
            <Button
              variant="text"
              label={t("access.reset.open")}
              onPress={() => setMode("reset")}
            />
            <Button
              variant="text"
              label={t("access.signUp.title")}
              onPress={() => setMode("signUp")}
            />
          </View>
        </>
      )}
    </StandaloneScreen>
  );
}
