import type { ProviderDescriptor } from "@bielora/core/channels/provider";

import { PRODUCT_SAFETY_FIELDS } from "../common/productSafety";

export const WALLAPOP_DESCRIPTOR: ProviderDescriptor = {
  id: "wallapop",
  name: "Wallapop",
  kind: "marketplace",
  isBeta: false,
  summary: {
    en: "Listings and orders with shipping. Needs Wallapop Pro. Record face-to-face sales here yourself.",
    pt: "Anúncios e encomendas com envio. Requer o Wallapop Pro. Registe aqui as vendas feitas em mão.",
    es: "Anuncios y pedidos con envío. Requiere Wallapop Pro. Registre aquí las ventas en persona.",
    fr: "Annonces et commandes avec envoi. Nécessite Wallapop Pro. Saisissez ici les ventes en main propre.",
    de: "Angebote und Bestellungen mit Versand. Erfordert Wallapop Pro. Verkäufe mit Abholung erfassen Sie hier selbst.",
    it: "Annunci e ordini con spedizione. Serve Wallapop Pro. Registra qui le vendite a mano.",
  },
  fields: PRODUCT_SAFETY_FIELDS,
};
