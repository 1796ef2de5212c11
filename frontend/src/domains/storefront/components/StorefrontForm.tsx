import {
  getStoreUrl,
  LEGAL_TEXTS,
  type StorefrontSettings,
  storefrontSettingsSchema,
} from "@bielora/core/storefront/storefront";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeliverySection } from "./DeliverySection";
import { StoreLinkSection } from "./StoreLinkSection";
import { Notice } from "../../../components/feedback/Notice";
import { FormScreen } from "../../../components/forms/FormScreen";
import { SwitchField } from "../../../components/forms/SwitchField";
import { TextField } from "../../../components/forms/TextField";
import { Columns } from "../../../components/layout/Columns";
import { Section } from "../../../components/layout/Section";
import { Button } from "../../../components/ui/Button";
import { useSession } from "../../../hooks/useSession";
import { useZodForm } from "../../../hooks/useZodForm";
import { callOperation } from "../../../services/callOperation";
import { uploadPhotos } from "../../../services/offline/localPhotos";
import { getServices } from "../../../services/services";
import { showToast } from "../../../store/toast";
import { OfferTermsFields } from "../../channels/components/OfferTermsFields";
import { PhotosField } from "../../photos/components/PhotosField";

interface StorefrontFormProps {
  settings: StorefrontSettings;
  onSaved(settings: StorefrontSettings): void;
}

export function StorefrontForm({ settings, onSaved }: StorefrontFormProps): ReactNode {
  const { t } = useTranslation();
  const { company, member } = useSession();
  const form = useZodForm(storefrontSettingsSchema, settings);
  const { control } = form;

  async function saveSettings(values: StorefrontSettings): Promise<StorefrontSettings> {
    await uploadPhotos({ userId: member.id, companyId: company.id }, values.photos);
    await callOperation("storefront", "saveStorefront", values);
    showToast(t("common.saved"));
    return values;
  }

  return (
    <FormScreen title={t("storefront.title")} form={form} onSubmit={saveSettings} onSaved={onSaved}>
      {settings.enabled && (
        <StoreLinkSection url={getStoreUrl(getServices().functionsUrl, settings.slug)} />
      )}
      {company.address.street === "" && (
        <Notice
          tone="warning"
          message={t("storefront.addressMissing")}
          action={
            <Button
              variant="secondary"
              label={t("company.details.title")}
              onPress={() => router.navigate("/settings/company")}
            />
          }
        />
      )}
      <Section>
        <SwitchField
          control={control}
          name="enabled"
          label={t("storefront.fields.enabled")}
          hint={t("storefront.enabledHint")}
        />
        <Columns>
          <TextField control={control} name="name" label={t("storefront.fields.name")} />
          <TextField
            control={control}
            name="slug"
            kind="url"
            label={t("storefront.fields.slug")}
            hint={t("storefront.slugHint")}
          />
        </Columns>
        <PhotosField
          isLogo
          control={control}
          name="photos"
          maxCount={1}
          label={t("storefront.fields.logo")}
        />
      </Section>
      <Section title={t("storefront.sections.offer")}>
        <OfferTermsFields control={control} channelPricesIncludeVat />
      </Section>
      <DeliverySection control={control} />
      <Section title={t("storefront.sections.contact")}>
        <Columns>
          <TextField
            control={control}
            name="email"
            kind="email"
            label={t("common.fields.email")}
            hint={t("storefront.emailHint")}
          />
          <TextField control={control} name="phone" kind="phone" label={t("common.fields.phone")} />
        </Columns>
        <TextField
          control={control}
          name="openingHours"
          multiline
          label={t("storefront.fields.openingHours")}
        />
      </Section>
      <Section title={t("storefront.sections.legal")} description={t("storefront.legalHint")}>
        {LEGAL_TEXTS.map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            multiline
            label={t(`storefront.fields.${name}`)}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
