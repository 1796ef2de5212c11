import { deburr, memoize } from "es-toolkit";
import countryCodes from "i18n-iso-countries/codes.json";

import { type Language, LANGUAGES } from "../../common/language";
import { COUNTRY_CODES, getCountryName } from "../../company/countryNames";
import { PART_CONDITIONS, PART_GRADES, PART_SIDES } from "../../stock/part";
import { getConditionName, getPartTypeName, getSideName } from "../../stock/partNames";
import { PART_TYPES } from "../../stock/partTypes";
import { FUELS, PAPERS_STATUSES, VEHICLE_STATES } from "../../vehicles/vehicle";

type Spelling = [text: string, value: string | boolean];

/** Keeps only unaccented lower-case letters and digits. */
export function normalizeTerm(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

/** Lists each value's own code, its comma-separated `synonyms`, and its name in every language. */
function listSpellings<Value extends string>(
  values: readonly Value[],
  synonyms: Partial<Record<Value, string>> = {},
  getName?: (value: Value, language: Language) => string,
): Spelling[] {
  return values.flatMap((value) => {
    const names = getName ? LANGUAGES.map((language) => getName(value, language)) : [];
    const texts = [value, ...names, ...(synonyms[value]?.split(",") ?? [])];
    return texts.map((text): Spelling => [text, value]);
  });
}

const VOCABULARIES = {
  condition: () =>
    listSpellings(
      PART_CONDITIONS,
      {
        used: "second-hand, gebraucht, gebrauchtteil, usado, usada, segunda mano, réemploi, occasion, d'occasion, usato, usata",
        new: "neu, neuteil, novo, nova, nuevo, nueva, neuf, neuve, nuovo, nuova",
        reman:
          "reconditioned, refurbished, rebuilt, ueberholt, generalüberholt, aufbereitet, wiederaufbereitet, austausch, austauschteil, reconstruído, recondicionado, recondicionada, remanufaturado, remanufacturado, reacondicionado, reconditionné, reconditionnée, échange standard, rigenerato, revisionato, ricondizionato",
      },
      getConditionName,
    ),
  side: () =>
    listSpellings(
      PART_SIDES,
      {
        left: "lh, esquerdo, izquierdo, izquierda, sinistro, sinistra, sx",
        right: "rh, direito, derecho, derecha, droit, droite, destro, destra, dx",
        front: "vorn, dianteiro, delantero, anteriore",
        rear: "back, traseiro, trasero, posteriore",
      },
      getSideName,
    ),
  grade: () => listSpellings(PART_GRADES),
  partType: () =>
    listSpellings(
      PART_TYPES.map((partType) => partType.id),
      {},
      getPartTypeName,
    ),
  status: () =>
    listSpellings(["active", "archived"], {
      active:
        "available, in stock, aktiv, verfügbar, auf lager, ativo, activo, disponível, disponible, actif, attivo, disponibile",
      archived:
        "inactive, sold, archiviert, inaktiv, verkauft, arquivado, archivado, inativo, inactivo, vendido, vendida, archivé, inactif, vendu, archiviato, inattivo, venduto",
    }),
  fuel: () =>
    listSpellings(FUELS, {
      petrol: "gasoline, benzin, benziner, super, gasolina, essence, es, benzina",
      diesel: "gasóleo, gasoil, gazole, go, gasolio",
      hybrid: "híbrido, hybride, ibrido, ibrida",
      electric:
        "ev, elektro, elektrisch, elétrico, eléctrico, électrique, el, elettrico, elettrica",
      lpg: "autogas, flüssiggas, gpl, glp",
      cng: "erdgas, gnc, gnv, metano",
      other: "sonstige, sonstiger, andere, outro, otro, autre, altro",
    }),
  vehicleState: () =>
    listSpellings(VEHICLE_STATES, {
      received: "angenommen, eingegangen, recebido, recibido, reçu, ricevuto",
      depolluting: "in trockenlegung, em despoluição, descontaminando, en dépollution, in bonifica",
      depolluted: "trockengelegt, despoluído, descontaminado, dépollué, bonificato",
      dismantling:
        "demontage, in demontage, em desmontagem, em desmantelamento, en despiece, en desmontaje, en desguace, en démontage, in smontaggio",
      closed:
        "scrapped, crushed, abgeschlossen, verschrottet, fechado, encerrado, cerrado, clôturé, broyé, chiuso, rottamato",
    }),
  papers: () =>
    listSpellings(PAPERS_STATUSES, {
      received: "handed in, übergeben, entregues, entregada, remis, consegnati",
      destroyed: "vernichtet, destruídos, destruida, détruits, distrutti",
      paperless:
        "electronic only, nur elektronisch, só eletrónicos, solo electrónica, dématérialisés, solo elettronici",
    }),
  country: () => [
    ...countryCodes.map(([alpha2 = "", alpha3 = ""]): Spelling => [alpha3, alpha2]),
    ...listSpellings(
      COUNTRY_CODES,
      { AT: "A", DE: "D", ES: "E", FR: "F", IT: "I", PT: "P", GB: "UK, Great Britain, England" },
      getCountryName,
    ),
  ],
  boolean: () =>
    listSpellings(["true", "false"], {
      true: "1, x, y, yes, ja, wahr, sim, verdadeiro, sí, verdadero, oui, vrai, vero",
      false: "0, n, no, nein, falsch, não, falso, non, faux",
    }).map(([text, value]): Spelling => [text, value === "true"]),
} satisfies Record<string, () => Spelling[]>;

export type VocabularyName = keyof typeof VOCABULARIES;

const getVocabulary = memoize(
  (name: VocabularyName) =>
    new Map(VOCABULARIES[name]().map(([text, value]) => [normalizeTerm(text), value])),
);

/** Looks up `text` in any of the six languages, ignoring case, accents and punctuation. */
export function findTerm(name: VocabularyName, text: string): string | boolean | undefined {
  return getVocabulary(name).get(normalizeTerm(text));
}
