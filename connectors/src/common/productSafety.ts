import { getListingBrand, type Listing } from "@bielora/core/channels/connectorListing";
import type { ProviderSettings, SettingField } from "@bielora/core/channels/provider";
import { ProviderError } from "@bielora/core/channels/providerError";
import { zipObject } from "es-toolkit";
import { z } from "zod";

import { isSameBrand } from "./text";

/** Settings for the details that the EU General Product Safety Regulation asks of an online offer. */
export const PRODUCT_SAFETY_FIELDS: SettingField[] = [
  {
    key: "manufacturers",
    type: "multiline",
    isRequired: false,
    label: {
      en: "Manufacturer contacts",
      pt: "Contactos dos fabricantes",
      es: "Contactos de fabricantes",
      fr: "Contacts des fabricants",
      de: "Herstellerkontakte",
      it: "Contatti dei produttori",
    },
    hint: {
      en: "For product safety (GPSR). One per line: brand; company; street; postcode; city; country code; e-mail",
      pt: "Para a segurança dos produtos (GPSR). Um por linha: marca; empresa; rua; código postal; localidade; código do país; e-mail",
      es: "Para la seguridad de los productos (GPSR). Uno por línea: marca; empresa; calle; código postal; ciudad; código de país; correo",
      fr: "Pour la sécurité des produits (RSGP). Un par ligne : marque ; société ; rue ; code postal ; ville ; code pays ; e-mail",
      de: "Für die Produktsicherheit (GPSR). Einer pro Zeile: Marke; Firma; Straße; PLZ; Ort; Ländercode; E-Mail",
      it: "Per la sicurezza dei prodotti (GPSR). Uno per riga: marca; azienda; via; CAP; città; codice paese; e-mail",
    },
  },
  {
    key: "safetyNotice",
    type: "multiline",
    isRequired: false,
    label: {
      en: "Safety notice on every listing",
      pt: "Aviso de segurança em todos os anúncios",
      es: "Aviso de seguridad en todos los anuncios",
      fr: "Avertissement de sécurité sur chaque annonce",
      de: "Sicherheitshinweis in jedem Angebot",
      it: "Avvertenza di sicurezza in ogni annuncio",
    },
  },
];

const columnSchema = z.string().trim().min(1);

/** Keys are in the order of a line's columns. */
const manufacturerSchema = z.object({
  brand: columnSchema,
  companyName: columnSchema.max(100),
  street: columnSchema.max(180),
  postcode: columnSchema.max(9),
  city: columnSchema.max(64),
  country: columnSchema.toUpperCase().regex(/^[A-Z]{2}$/),
  email: columnSchema.pipe(z.email()),
});
type Manufacturer = z.infer<typeof manufacturerSchema>;

/** Throws `provider-manufacturer-invalid` with the number of the first malformed line. */
export function parseManufacturers({ manufacturers = "" }: ProviderSettings): Manufacturer[] {
  return manufacturers.split("\n").flatMap((line, index) => {
    if (line.trim() === "") return [];
    const columns = zipObject(Object.keys(manufacturerSchema.shape), line.split(";"));
    const result = manufacturerSchema.safeParse(columns);
    if (!result.success) {
      throw new ProviderError("provider-manufacturer-invalid", { line: index + 1 });
    }
    return [result.data];
  });
}

export function findManufacturer(
  settings: ProviderSettings,
  listing: Listing,
): Manufacturer | undefined {
  return parseManufacturers(settings).find(({ brand }) =>
    isSameBrand(brand, getListingBrand(listing)),
  );
}
