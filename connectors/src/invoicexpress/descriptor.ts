import type { ProviderDescriptor } from "@bielora/core/channels/provider";

export const INVOICEXPRESS_DESCRIPTOR: ProviderDescriptor = {
  id: "invoicexpress",
  name: "InvoiceXpress",
  kind: "invoicing",
  isBeta: false,
  summary: {
    en: "InvoiceXpress numbers and issues your invoices and credit notes, in its default series.",
    pt: "O InvoiceXpress numera e emite as suas faturas e notas de crédito, na série predefinida.",
    es: "InvoiceXpress numera y emite sus facturas y rectificativas, en su serie predeterminada.",
    fr: "InvoiceXpress numérote et émet vos factures et avoirs, dans sa série par défaut.",
    de: "InvoiceXpress nummeriert und erstellt Ihre Rechnungen und Rechnungskorrekturen in seiner Standardserie.",
    it: "InvoiceXpress numera ed emette le tue fatture e note di credito, nella serie predefinita.",
  },
  fields: [
    {
      key: "accountName",
      type: "text",
      isRequired: true,
      label: {
        en: "Account name",
        pt: "Nome da conta",
        es: "Nombre de la cuenta",
        fr: "Nom du compte",
        de: "Kontoname",
        it: "Nome dell’account",
      },
      hint: {
        en: "The part of your address before .app.invoicexpress.com",
        pt: "A parte do seu endereço antes de .app.invoicexpress.com",
        es: "La parte de su dirección antes de .app.invoicexpress.com",
        fr: "La partie de votre adresse avant .app.invoicexpress.com",
        de: "Der Teil Ihrer Adresse vor .app.invoicexpress.com",
        it: "La parte del tuo indirizzo prima di .app.invoicexpress.com",
      },
    },
    {
      key: "apiKey",
      type: "secret",
      isRequired: true,
      label: {
        en: "API key",
        pt: "Chave da API",
        es: "Clave de la API",
        fr: "Clé API",
        de: "API-Schlüssel",
        it: "Chiave API",
      },
    },
  ],
};
