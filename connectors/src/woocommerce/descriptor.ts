import type { ProviderDescriptor } from "@bielora/core/channels/provider";

import { PRODUCT_SAFETY_FIELDS } from "../common/productSafety";

export const WOOCOMMERCE_DESCRIPTOR: ProviderDescriptor = {
  id: "woocommerce",
  name: "WooCommerce",
  kind: "store",
  isBeta: false,
  summary: {
    en: "Products, stock and orders of your WordPress shop.",
    pt: "Produtos, stock e encomendas da sua loja WordPress.",
    es: "Productos, stock y pedidos de su tienda WordPress.",
    fr: "Produits, stock et commandes de votre boutique WordPress.",
    de: "Produkte, Bestand und Bestellungen Ihres WordPress-Shops.",
    it: "Prodotti, giacenze e ordini del tuo negozio WordPress.",
  },
  fields: [
    {
      key: "shopUrl",
      type: "url",
      isRequired: true,
      label: {
        en: "Shop address",
        pt: "Endereço da loja",
        es: "Dirección de la tienda",
        fr: "Adresse de la boutique",
        de: "Shop-Adresse",
        it: "Indirizzo del negozio",
      },
    },
    {
      key: "consumerKey",
      type: "secret",
      isRequired: true,
      label: {
        en: "Consumer key",
        pt: "Chave do consumidor",
        es: "Clave del cliente",
        fr: "Clé client",
        de: "Consumer Key",
        it: "Chiave utente",
      },
      hint: {
        en: "Create a read/write key in WooCommerce › Settings › Advanced › REST API.",
        pt: "Crie uma chave de leitura/escrita em WooCommerce › Definições › Avançado › REST API.",
        es: "Cree una clave de lectura/escritura en WooCommerce › Ajustes › Avanzado › API REST.",
        fr: "Créez une clé en lecture/écriture dans WooCommerce › Réglages › Avancé › API REST.",
        de: "Erstellen Sie einen Schlüssel mit Lese- und Schreibrecht unter WooCommerce › Einstellungen › Erweitert › REST-API.",
        it: "Crea una chiave di lettura/scrittura in WooCommerce › Impostazioni › Avanzate › API REST.",
      },
    },
    {
      key: "consumerSecret",
      type: "secret",
      isRequired: true,
      label: {
        en: "Consumer secret",
        pt: "Segredo do consumidor",
        es: "Clave secreta del cliente",
        fr: "Secret client",
        de: "Consumer Secret",
        it: "Segreto utente",
      },
    },
    ...PRODUCT_SAFETY_FIELDS,
  ],
};
