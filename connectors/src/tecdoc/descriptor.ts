import type { ProviderDescriptor } from "@bielora/core/channels/provider";

export const TECDOC_DESCRIPTOR: ProviderDescriptor = {
  id: "tecdoc",
  name: "TecDoc",
  kind: "catalogue",
  isBeta: false,
  summary: {
    en: "OE and IAM references, with new-part prices where makers publish them. Needs your own TecAlliance web service licence.",
    pt: "Referências OE e IAM, com preços de peça nova quando os fabricantes os publicam. Requer a sua própria licença do serviço web da TecAlliance.",
    es: "Referencias OE e IAM, con precios de pieza nueva cuando los fabricantes los publican. Requiere su propia licencia del servicio web de TecAlliance.",
    fr: "Références OE et IAM, avec le prix du neuf lorsque les fabricants le publient. Nécessite votre propre licence du service web TecAlliance.",
    de: "OE- und IAM-Nummern, mit Neuteilpreisen, sofern die Hersteller sie veröffentlichen. Erfordert Ihre eigene Lizenz für den TecAlliance-Webservice.",
    it: "Codici OE e IAM, con i prezzi del nuovo quando i produttori li pubblicano. Serve una tua licenza del servizio web TecAlliance.",
  },
  fields: [
    {
      key: "providerId",
      type: "text",
      isRequired: true,
      label: {
        en: "Provider ID",
        pt: "ID de fornecedor (Provider ID)",
        es: "ID de proveedor (Provider ID)",
        fr: "Identifiant fournisseur (Provider ID)",
        de: "Provider-ID",
        it: "ID fornitore (Provider ID)",
      },
    },
    {
      key: "apiKey",
      type: "secret",
      isRequired: true,
      label: {
        en: "Licence key",
        pt: "Chave de licença",
        es: "Clave de licencia",
        fr: "Clé de licence",
        de: "Lizenzschlüssel",
        it: "Chiave di licenza",
      },
    },
  ],
};
