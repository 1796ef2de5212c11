import type { ProviderDescriptor } from "@bielora/core/channels/provider";

import { EBAY_SITES } from "./sites";
import { PRODUCT_SAFETY_FIELDS } from "../common/productSafety";

export const EBAY_DESCRIPTOR: ProviderDescriptor = {
  id: "ebay",
  name: "eBay",
  kind: "marketplace",
  isBeta: false,
  summary: {
    en: "Fixed-price listings, orders and tracking. Needs a seller account with business policies.",
    pt: "Anúncios a preço fixo, encomendas e seguimento. Requer uma conta de vendedor com políticas de venda.",
    es: "Anuncios a precio fijo, pedidos y seguimiento. Requiere una cuenta de vendedor con políticas de venta.",
    fr: "Annonces à prix fixe, commandes et suivi. Nécessite un compte vendeur avec des conditions de vente.",
    de: "Festpreisangebote, Bestellungen und Sendungsverfolgung. Erfordert ein Verkäuferkonto mit Rahmenbedingungen.",
    it: "Inserzioni a prezzo fisso, ordini e tracciamento. Serve un account venditore con regole di vendita.",
  },
  fields: [
    {
      key: "marketplaceId",
      type: "select",
      isRequired: true,
      label: {
        en: "eBay site",
        pt: "Site do eBay",
        es: "Sitio de eBay",
        fr: "Site eBay",
        de: "eBay-Marktplatz",
        it: "Sito eBay",
      },
      options: EBAY_SITES.map(({ id, domain }) => ({ value: id, label: domain })),
    },
    {
      key: "fulfillmentPolicyId",
      type: "select",
      isRequired: true,
      label: {
        en: "Postage policy",
        pt: "Política de envio",
        es: "Política de envío",
        fr: "Conditions de livraison",
        de: "Versandbedingungen",
        it: "Regola di spedizione",
      },
    },
    {
      key: "paymentPolicyId",
      type: "select",
      isRequired: true,
      label: {
        en: "Payment policy",
        pt: "Política de pagamento",
        es: "Política de pago",
        fr: "Conditions de paiement",
        de: "Zahlungsbedingungen",
        it: "Regola di pagamento",
      },
    },
    {
      key: "returnPolicyId",
      type: "select",
      isRequired: true,
      label: {
        en: "Returns policy",
        pt: "Política de devolução",
        es: "Política de devoluciones",
        fr: "Conditions de retour",
        de: "Rücknahmebedingungen",
        it: "Regola di restituzione",
      },
    },
    ...PRODUCT_SAFETY_FIELDS,
  ],
};
