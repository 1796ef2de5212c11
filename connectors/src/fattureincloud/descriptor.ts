import type {
  LocalizedText,
  ProviderDescriptor,
  SettingField,
} from "@bielora/core/channels/provider";
import type { SpecialTreatment } from "@bielora/core/invoices/taxTreatment";

/** An account has many 0% VAT types, so the admin picks the one for each special treatment. */
const VAT_TYPE_LABELS: Record<`${SpecialTreatment}VatTypeId`, LocalizedText> = {
  intraEuVatTypeId: {
    en: "VAT type for intra-EU sales (N3.2)",
    pt: "Tipo de IVA para vendas intra-UE (N3.2)",
    es: "Tipo de IVA para ventas intra-UE (N3.2)",
    fr: "Type de TVA des ventes intra-UE (N3.2)",
    de: "Steuerart für EU-Lieferungen (N3.2)",
    it: "Aliquota per cessioni intra-UE (N3.2)",
  },
  exportVatTypeId: {
    en: "VAT type for exports (N3.1)",
    pt: "Tipo de IVA para exportações (N3.1)",
    es: "Tipo de IVA para exportaciones (N3.1)",
    fr: "Type de TVA des exportations (N3.1)",
    de: "Steuerart für Ausfuhren (N3.1)",
    it: "Aliquota per esportazioni (N3.1)",
  },
  marginVatTypeId: {
    en: "VAT type for the margin scheme (N5)",
    pt: "Tipo de IVA para o regime da margem (N5)",
    es: "Tipo de IVA para el régimen del margen (N5)",
    fr: "Type de TVA du régime de la marge (N5)",
    de: "Steuerart für Differenzbesteuerung (N5)",
    it: "Aliquota per il regime del margine (N5)",
  },
  reverseChargeVatTypeId: {
    en: "VAT type for scrap (N6.1)",
    pt: "Tipo de IVA para sucata (N6.1)",
    es: "Tipo de IVA para chatarra (N6.1)",
    fr: "Type de TVA de la ferraille (N6.1)",
    de: "Steuerart für Schrott (N6.1)",
    it: "Aliquota per i rottami (N6.1)",
  },
};

export const VAT_TYPE_FIELDS: SettingField[] = Object.entries(VAT_TYPE_LABELS).map(
  ([key, label]) => ({
    key,
    label,
    type: "select",
    isRequired: false,
  }),
);

export const FATTURE_IN_CLOUD_DESCRIPTOR: ProviderDescriptor = {
  id: "fattureincloud",
  name: "Fatture in Cloud",
  kind: "invoicing",
  isBeta: false,
  summary: {
    en: "Fatture in Cloud numbers your invoices and credit notes and sends them to SdI.",
    pt: "O Fatture in Cloud numera as suas faturas e notas de crédito e envia-as para o SdI.",
    es: "Fatture in Cloud numera sus facturas y rectificativas y las envía al SdI.",
    fr: "Fatture in Cloud numérote vos factures et avoirs et les transmet au SdI.",
    de: "Fatture in Cloud nummeriert Ihre Rechnungen und Rechnungskorrekturen und sendet sie an das SdI.",
    it: "Fatture in Cloud numera le tue fatture e note di credito e le invia allo SdI.",
  },
  fields: [
    {
      key: "companyId",
      type: "text",
      isRequired: true,
      label: {
        en: "Company ID (Codice cliente)",
        pt: "ID da empresa (Codice cliente)",
        es: "ID de la empresa (Codice cliente)",
        fr: "ID de l’entreprise (Codice cliente)",
        de: "Firmen-ID (Codice cliente)",
        it: "Codice cliente",
      },
    },
    {
      key: "accessToken",
      type: "secret",
      isRequired: true,
      label: {
        en: "Access token",
        pt: "Token de acesso",
        es: "Token de acceso",
        fr: "Jeton d’accès",
        de: "Zugriffstoken",
        it: "Token di accesso",
      },
    },
    ...VAT_TYPE_FIELDS,
  ],
};
