import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { ErrorNotice } from "../../../components/feedback/Notice";
import { ButtonRow } from "../../../components/layout/ButtonRow";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { CopyableValue } from "../../channels/components/CopyableValue";

export function StoreLinkSection({ url }: { url: string }): ReactNode {
  const { t } = useTranslation();
  const opening = useAsyncAction(() => Linking.openURL(url));
  return (
    <Section>
      <CopyableValue label={t("storefront.link")} value={url} />
      <ErrorNotice error={opening.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t("storefront.open")}
          onPress={opening.run}
        />
      </ButtonRow>
    </Section>
  );
}
