import type { LocalizedText, ProviderDescriptor } from "@bielora/core/channels/provider";

import { PRODUCT_SAFETY_FIELDS } from "../common/productSafety";

export const WEBHOOK_HEADER = "X-Bielora-Token";

export const WEBHOOK_INSTRUCTIONS: LocalizedText = {
  en: `To receive sales at once, add this address as a webhook in Ovoko, with the header ${WEBHOOK_HEADER} set to your webhook password.`,
  pt: `Para receber as vendas de imediato, adicione este endereço como webhook no Ovoko, com a sua palavra-passe do webhook no cabeçalho ${WEBHOOK_HEADER}.`,
  es: `Para recibir las ventas al instante, añada esta dirección como webhook en Ovoko, con su contraseña del webhook en la cabecera ${WEBHOOK_HEADER}.`,
  fr: `Pour recevoir les ventes aussitôt, ajoutez cette adresse comme webhook dans Ovoko, avec votre mot de passe du webhook dans l’en-tête ${WEBHOOK_HEADER}.`,
  de: `Damit Verkäufe sofort ankommen, tragen Sie diese Adresse bei Ovoko als Webhook ein, mit Ihrem Webhook-Passwort im Header ${WEBHOOK_HEADER}.`,
  it: `Per ricevere subito le vendite, aggiungi questo indirizzo come webhook in Ovoko, con la tua password del webhook nell’intestazione ${WEBHOOK_HEADER}.`,
};

export const OVOKO_DESCRIPTOR: ProviderDescriptor = {
  id: "ovoko",
  name: "Ovoko",
  kind: "marketplace",
  isBeta: true,
  summary: {
    en: "Parts from your vehicles, sold across Europe. If Ovoko already lists for you on eBay, do not also connect eBay here.",
    pt: "Peças dos seus veículos, vendidas em toda a Europa. Se o Ovoko já publica por si no eBay, não ligue também o eBay aqui.",
    es: "Piezas de sus vehículos, a la venta en toda Europa. Si Ovoko ya publica por usted en eBay, no conecte también eBay aquí.",
    fr: "Les pièces de vos véhicules, vendues dans toute l’Europe. Si Ovoko publie déjà pour vous sur eBay, ne connectez pas aussi eBay ici.",
    de: "Teile aus Ihren Fahrzeugen, europaweit verkauft. Wenn Ovoko für Sie bereits bei eBay einstellt, verbinden Sie eBay hier nicht zusätzlich.",
    it: "I ricambi dei tuoi veicoli, venduti in tutta Europa. Se Ovoko pubblica già per te su eBay, non collegare anche eBay qui.",
  },
  fields: [
    {
      key: "username",
      type: "text",
      isRequired: true,
      label: {
        en: "API user name",
        pt: "Utilizador da API",
        es: "Usuario de la API",
        fr: "Identifiant API",
        de: "API-Benutzername",
        it: "Nome utente API",
      },
    },
    {
      key: "password",
      type: "secret",
      isRequired: true,
      label: {
        en: "API password",
        pt: "Palavra-passe da API",
        es: "Contraseña de la API",
        fr: "Mot de passe API",
        de: "API-Passwort",
        it: "Password API",
      },
    },
    {
      key: "userToken",
      type: "secret",
      isRequired: true,
      label: {
        en: "User token",
        pt: "Token de utilizador",
        es: "Token de usuario",
        fr: "Jeton utilisateur",
        de: "Benutzer-Token",
        it: "Token utente",
      },
    },
    {
      key: "usedQualityId",
      type: "select",
      isRequired: true,
      label: {
        en: "Quality of used parts",
        pt: "Qualidade das peças usadas",
        es: "Calidad de las piezas usadas",
        fr: "Qualité des pièces d’occasion",
        de: "Qualität gebrauchter Teile",
        it: "Qualità dei ricambi usati",
      },
    },
    {
      key: "newQualityId",
      type: "select",
      isRequired: true,
      label: {
        en: "Quality of new parts",
        pt: "Qualidade das peças novas",
        es: "Calidad de las piezas nuevas",
        fr: "Qualité des pièces neuves",
        de: "Qualität neuer Teile",
        it: "Qualità dei ricambi nuovi",
      },
    },
    {
      key: "remanQualityId",
      type: "select",
      isRequired: true,
      label: {
        en: "Quality of remanufactured parts",
        pt: "Qualidade das peças reconstruídas",
        es: "Calidad de las piezas reconstruidas",
        fr: "Qualité des pièces reconditionnées",
        de: "Qualität überholter Teile",
        it: "Qualità dei ricambi rigenerati",
      },
    },
    {
      key: "carStatusId",
      type: "select",
      isRequired: true,
      label: {
        en: "Status of source vehicles",
        pt: "Estado dos veículos de origem",
        es: "Estado de los vehículos de origen",
        fr: "Statut des véhicules d’origine",
        de: "Status der Spenderfahrzeuge",
        it: "Stato dei veicoli di origine",
      },
    },
    {
      key: "webhookSecret",
      type: "secret",
      isRequired: false,
      label: {
        en: "Webhook password",
        pt: "Palavra-passe do webhook",
        es: "Contraseña del webhook",
        fr: "Mot de passe du webhook",
        de: "Webhook-Passwort",
        it: "Password del webhook",
      },
    },
    {
      key: "modelAliases",
      type: "multiline",
      isRequired: false,
      label: {
        en: "Model names",
        pt: "Nomes de modelos",
        es: "Nombres de modelos",
        fr: "Noms des modèles",
        de: "Modellnamen",
        it: "Nomi dei modelli",
      },
      hint: {
        en: "For vehicles that Ovoko does not recognise. One per line, followed by Ovoko’s make and model: VW Golf 2009; Volkswagen; Golf VI",
        pt: "Para veículos que o Ovoko não reconhece. Um por linha, seguido da marca e do modelo no Ovoko: VW Golf 2009; Volkswagen; Golf VI",
        es: "Para vehículos que Ovoko no reconoce. Uno por línea, seguido de la marca y el modelo en Ovoko: VW Golf 2009; Volkswagen; Golf VI",
        fr: "Pour les véhicules qu’Ovoko ne reconnaît pas. Un par ligne, suivi de la marque et du modèle chez Ovoko : VW Golf 2009 ; Volkswagen ; Golf VI",
        de: "Für Fahrzeuge, die Ovoko nicht erkennt. Eines pro Zeile, danach Marke und Modell wie bei Ovoko: VW Golf 2009; Volkswagen; Golf VI",
        it: "Per i veicoli che Ovoko non riconosce. Uno per riga, seguito da marca e modello su Ovoko: VW Golf 2009; Volkswagen; Golf VI",
      },
    },
    ...PRODUCT_SAFETY_FIELDS,
  ],
};
