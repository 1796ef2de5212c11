import type { ProviderDescriptor } from "@bielora/core/channels/provider";

export const PENNYLANE_DESCRIPTOR: ProviderDescriptor = {
  id: "pennylane",
  name: "Pennylane",
  kind: "invoicing",
  isBeta: false,
  summary: {
    en: "Pennylane numbers and issues your invoices and credit notes.",
    pt: "O Pennylane numera e emite as suas faturas e notas de crédito.",
    es: "Pennylane numera y emite sus facturas y rectificativas.",
    fr: "Pennylane numérote et émet vos factures et vos avoirs.",
    de: "Pennylane nummeriert und erstellt Ihre Rechnungen und Rechnungskorrekturen.",
    it: "Pennylane numera ed emette le tue fatture e note di credito.",
  },
  fields: [
    {
      key: "apiToken",
      type: "secret",
      isRequired: true,
      label: {
        en: "Company API token",
        pt: "Token de API da empresa",
        es: "Token de API de la empresa",
        fr: "Jeton API de l’entreprise",
        de: "API-Token der Firma",
        it: "Token API dell’azienda",
      },
      hint: {
        en: "Needs read and write access to customers and customer invoices.",
        pt: "Requer acesso de leitura e escrita a clientes e faturas de clientes.",
        es: "Requiere acceso de lectura y escritura a clientes y facturas de clientes.",
        fr: "Nécessite l’accès en lecture et écriture aux clients et aux factures clients.",
        de: "Benötigt Lese- und Schreibzugriff auf Kunden und Kundenrechnungen.",
        it: "Serve l’accesso in lettura e scrittura a clienti e fatture clienti.",
      },
    },
  ],
};
