import type { ProviderDescriptor } from "@bielora/core/channels/provider";

const SUMMARY = {
  en: "A local marketplace for trying out listings and orders.",
  pt: "Um marketplace local para experimentar anúncios e encomendas.",
  es: "Un marketplace local para probar anuncios y pedidos.",
  fr: "Une place de marché locale pour essayer annonces et commandes.",
  de: "Ein lokaler Marktplatz zum Ausprobieren von Angeboten und Aufträgen.",
  it: "Un marketplace locale per provare annunci e ordini.",
};

export const DEMO_API_KEY = "demo-key";

export const DEMO_MARKET: ProviderDescriptor = {
  id: "demo-market",
  name: "Demo Market",
  kind: "marketplace",
  isBeta: false,
  summary: SUMMARY,
  fields: [
    {
      key: "seller",
      type: "text",
      isRequired: true,
      label: {
        en: "Seller name",
        pt: "Nome de vendedor",
        es: "Nombre de vendedor",
        fr: "Nom de vendeur",
        de: "Verkäufername",
        it: "Nome venditore",
      },
    },
    {
      key: "apiKey",
      type: "secret",
      isRequired: true,
      label: {
        en: "API key",
        pt: "Chave de API",
        es: "Clave de API",
        fr: "Clé d’API",
        de: "API-Schlüssel",
        it: "Chiave API",
      },
      hint: {
        en: `Enter ${DEMO_API_KEY}.`,
        pt: `Introduza ${DEMO_API_KEY}.`,
        es: `Introduzca ${DEMO_API_KEY}.`,
        fr: `Saisissez ${DEMO_API_KEY}.`,
        de: `Geben Sie ${DEMO_API_KEY} ein.`,
        it: `Inserisci ${DEMO_API_KEY}.`,
      },
    },
  ],
};

export const DEMO_SHOP: ProviderDescriptor = {
  ...DEMO_MARKET,
  id: "demo-shop",
  name: "Demo Shop",
  kind: "store",
};

/** Exercises the rest of the connect flow: OAuth, remote options, categories and the beta mark. */
export const DEMO_AUCTIONS: ProviderDescriptor = {
  id: "demo-auctions",
  name: "Demo Auctions",
  kind: "marketplace",
  isBeta: true,
  summary: SUMMARY,
  fields: [
    {
      key: "shippingProfile",
      type: "select",
      isRequired: true,
      label: {
        en: "Shipping profile",
        pt: "Perfil de envio",
        es: "Perfil de envío",
        fr: "Profil de livraison",
        de: "Versandprofil",
        it: "Profilo di spedizione",
      },
    },
  ],
};
