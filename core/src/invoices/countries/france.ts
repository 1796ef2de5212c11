import { compact } from "es-toolkit";

import { getSiren, getVatNumber, type TaxParty } from "../taxNumbers";
import { type CountryRules, getDomesticBusinessBuyer } from "./countryRules";

const PAYMENT_NOTES = [
  {
    subjectCode: "PMD",
    text: "Pénalités de retard entre professionnels : taux de refinancement de la BCE majoré de 10 points.",
  },
  {
    subjectCode: "PMT",
    text: "Indemnité forfaitaire pour frais de recouvrement entre professionnels : 40 €.",
  },
  { subjectCode: "AAB", text: "Pas d'escompte pour paiement anticipé." },
];

function formatIdentifiers(role: string, party: TaxParty | null): string | null {
  const siren = party && getSiren(party);
  return siren && `${role} : SIREN ${siren}, TVA ${getVatNumber(party)}.`;
}

export const FRANCE: CountryRules = {
  formats: ["cii"],
  findMissingDetails(content) {
    const buyer = getDomesticBusinessBuyer(content);
    return { buyerTaxId: buyer !== null && getSiren(buyer) === null };
  },
  listLegalNotes(parties) {
    const statements = compact([
      "Nature de l'opération : livraison de biens.",
      formatIdentifiers("Vendeur", parties.seller),
      formatIdentifiers("Client", getDomesticBusinessBuyer(parties)),
    ]);
    return [{ subjectCode: "AAI", text: statements.join(" ") }, ...PAYMENT_NOTES];
  },
};
