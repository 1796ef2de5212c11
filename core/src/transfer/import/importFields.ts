import type { CustomerImportRow, ImportEntity, PartImportRow, VehicleImportRow } from "./importRow";
import type { VocabularyName } from "./vocabularies";

export type NumberKind = "money" | "kilograms" | "count" | "measure";

/**
 * `code` is text that a spreadsheet may have mistaken for a number. `measure` is an integer that
 * never has decimals, so a separator in it is always a thousands mark.
 */
export type FieldKind =
  "text" | "code" | "references" | "date" | "year" | NumberKind | VocabularyName;

/** `headers` is comma-separated, in order of preference. The first is the export's own header. */
type FieldDefinition = [kind: FieldKind, headers: string, componentOf?: keyof CustomerImportRow];

const VIN_HEADERS =
  "vin, vin number, fin, fahrgestellnummer, fahrgestellnr, fahrzeug-identifizierungsnummer, bastidor, número bastidor, chassis, chassis number, numéro châssis, número chassis, número quadro, quadro, telaio, numero telaio";
const PLATE_HEADERS =
  "plate, number plate, licence plate, license plate, registration, registration number, reg, kennzeichen, kfz-kennzeichen, amtl kennzeichen, matrícula, immatriculation, plaque, targa";
const STATUS_HEADERS =
  "status, statut, active or archived, ativo ou arquivado, activo o archivado, actif ou archivé, aktiv oder archiviert, attivo o archiviato";

const PART_FIELDS = {
  sku: [
    "code",
    "sku, stock number, stock no, stock code, stock id, item number, item no, article number, lagernummer, lagernr, artikelnummer, artikelnr, art nr, número stock, n stock, número almacén, código artigo, código artículo, referência interna, ref interna, numéro stock, code article, référence interne, codice articolo, codice interno, numero magazzino, codice magazzino, code, reference, id",
  ],
  title: [
    "text",
    "title, part name, part description, name, part, item, titel, bezeichnung, artikelbezeichnung, teil, artikel, título, designação, peça, nome, denominación, pieza, nombre, titre, désignation, libellé, pièce, nom, titolo, denominazione, ricambio, description, beschreibung, descrição, descripción, descrizione",
  ],
  condition: [
    "condition",
    "condition, zustand, estado, condição, condición, état, condizione, condizioni, stato",
  ],
  oeRef: [
    "code",
    "oeRef, oe, oem, oe reference, oe number, oem number, oem ref, oe nummer, oe nr, oem nummer, oe referenz, originalnummer, referência oe, referência oem, referência original, ref oe, ref oem, référence oe, référence oem, référence constructeur, référence origine, codice oe, codice oem, codice originale, riferimento oe, part number, teilenummer, reference, referência, riferimento, referenz, ref",
  ],
  iamRefs: [
    "references",
    "iamRefs, iam, iam ref, iam reference, iam references, cross references, iam nummern, iam referenzen, vergleichsnummern, referências iam, referência iam, ref iam, equivalências, références iam, riferimenti iam, codici iam",
  ],
  location: [
    "code",
    "location, bin, bin location, location bin, shelf, lagerort, lagerplatz, regal, fach, standort, localização, local, prateleira, ubicación, estantería, emplacement, casier, ubicazione, posizione, scaffale, warehouse, lager, armazém, almacén, magazzino",
  ],
  quantity: [
    "count",
    "quantity, qty, stock, in stock, on hand, qty on hand, menge, anzahl, bestand, stück, stückzahl, quantidade, qtd, cantidad, unidades, uds, existencias, quantité, qté, quantità, qtà, giacenza",
  ],
  priceCents: [
    "money",
    "price, sale price, selling price, unit price, retail price, preis, verkaufspreis, vk, vk preis, preço, preço venda, preço unitário, pvp, precio, precio venta, precio unitario, prix, prix vente, prix unitaire, prezzo, prezzo vendita, prezzo unitario, prezzo listino",
  ],
  costCents: [
    "money",
    "cost, cost price, purchase price, kosten, einkaufspreis, ek, ek preis, custo, preço custo, coste, costo, precio coste, precio compra, coût, prix achat, prezzo acquisto",
  ],
  notes: [
    "text",
    "notes, note, comment, comments, remarks, notizen, notiz, bemerkung, bemerkungen, notas, observações, observaciones, remarques, commentaire, osservazioni, description, beschreibung, descrição, descripción, descrizione",
  ],
  partType: ["partType", "partType, teileart, tipo peça, tipo pieza, type pièce, tipo ricambio"],
  side: ["side", "side, seite, einbauseite, lado, côté, lato"],
  grade: ["grade", "grade, qualität, qualidade, calidad, qualité, qualità, grau, grado"],
  brand: [
    "text",
    "brand, manufacturer, marke, hersteller, marca, fabricante, marque, fabricant, produttore",
  ],
  weightGrams: ["kilograms", "weightKg, weight, gewicht, peso, poids"],
  vin: ["code", `${VIN_HEADERS}, donor vin, vehicle vin`],
  plate: ["code", `${PLATE_HEADERS}, donor plate, vehicle plate`],
  status: ["status", STATUS_HEADERS],
} satisfies Partial<Record<keyof PartImportRow, FieldDefinition>>;

const VEHICLE_FIELDS = {
  plate: ["code", PLATE_HEADERS],
  vin: ["code", `${VIN_HEADERS}, numéro série`],
  make: ["text", "make, brand, manufacturer, marke, hersteller, marca, marque, constructeur"],
  model: ["text", "model, modell, modelo, modèle, modello, typ"],
  year: [
    "year",
    "year, model year, baujahr, jahr, ano, année, anno, erstzulassung, ez, anno immatricolazione, mise en circulation, date mise en circulation, fecha matriculación, data matrícula, data immatricolazione",
  ],
  fuel: [
    "fuel",
    "fuel, fuel type, kraftstoff, kraftstoffart, treibstoff, combustível, combustible, carburant, énergie, carburante, alimentazione",
  ],
  massKg: [
    "measure",
    "massKg, mass, weight, kerb weight, masse, gewicht, leergewicht, leermasse, massa, masa, peso, tara, poids, poids à vide",
  ],
  entryDate: [
    "date",
    "entryDate, arrival date, date in, date received, eingangsdatum, eingang, annahmedatum, data entrada, data receção, fecha entrada, f entrada, entrada, date entrée, data ingresso, data entrata, data presa in carico, date, datum, data, fecha",
  ],
  state: ["vehicleState", "state, status, estado, état, statut, stato"],
  pricePaidCents: [
    "money",
    "pricePaid, purchase price, kaufpreis, ankaufspreis, einkaufspreis, preço pago, preço compra, precio pagado, precio compra, prix payé, prix achat, prezzo pagato, prezzo acquisto",
  ],
  mileageKm: [
    "measure",
    "mileageKm, mileage, km, kilometerstand, km-stand, laufleistung, quilómetros, quilometragem, kilómetros, kilometraje, kilométrage, chilometri, chilometraggio",
  ],
  engineCode: [
    "code",
    "engineCode, motorcode, motorkennbuchstabe, código motor, code moteur, codice motore",
  ],
  gearboxCode: [
    "code",
    "gearboxCode, getriebecode, código caixa, código cambio, código caja, code boîte, codice cambio",
  ],
  colour: ["text", "colour, color, farbe, cor, couleur, colore"],
  papers: ["papers", "papers, fahrzeugpapiere, documentos, documentación, carte grise, documenti"],
} satisfies Partial<Record<keyof VehicleImportRow, FieldDefinition>>;

const CUSTOMER_FIELDS = {
  name: [
    "text",
    "name, customer name, account name, kundenname, nome, nombre, nom, nominativo, customer, kunde, cliente, client",
  ],
  taxId: [
    "code",
    "taxId, tax number, vat number, vat no, vat id, vat reg no, vat, ust-idnr, ust-id, steuernummer, steuer-id, uid, nif, nipc, contribuinte, n contribuinte, cif, nif/cif, cif/nif, dni, n tva, numéro tva, identifiant fiscal, siret, siren, partita iva, p iva, codice fiscale",
  ],
  country: ["country", "country, country code, land, país, pays, paese, nazione"],
  email: [
    "text",
    "email, email address, mail, e-mail-adresse, correio eletrónico, correo, correo electrónico, courriel, adresse e-mail, posta elettronica",
  ],
  phone: [
    "code",
    "phone, phone number, telephone, tel, telefon, telefonnummer, telefone, teléfono, tfno, mobile, handy, telemóvel, móvil, portable, cellulare",
  ],
  street: [
    "text",
    "address, street, address 1, billing address, straße, adresse, anschrift, rechnungsadresse, morada, endereço, rua, dirección, domicilio, calle, rue, indirizzo, via",
  ],
  postcode: [
    "code",
    "postcode, postal code, zip, zip code, eircode, plz, postleitzahl, código postal, cp, code postal, cap",
  ],
  city: [
    "text",
    "city, town, ort, stadt, localidade, cidade, ciudad, población, localidad, ville, città, comune, località",
  ],
  isBusiness: [
    "boolean",
    "isBusiness, business customer, geschäftskunde, cliente empresarial, cliente profesional, professionnel, cliente aziendale",
  ],
  eInvoiceAddress: [
    "code",
    "eInvoiceAddress, e-rechnungsadresse, leitweg-id, endereço fatura eletrónica, dirección factura electrónica, adresse facturation électronique, codice destinatario, codice sdi, pec",
  ],
  status: ["status", STATUS_HEADERS],
  id: ["code", "bieloraId"],
} satisfies Partial<Record<keyof CustomerImportRow, FieldDefinition>>;

/** Columns over which other programs split one field. `buildCustomerValues` combines them. */
const CUSTOMER_COMPONENTS = {
  companyName: [
    "text",
    "company name, company, firma, firmenname, denominação social, razón social, raison sociale, société, ragione sociale",
    "name",
  ],
  firstName: ["text", "first name, forename, vorname, primeiro nome, prénom", "name"],
  lastName: [
    "text",
    "last name, surname, nachname, familienname, apelido, apellidos, apellido, nom famille, cognome",
    "name",
  ],
  houseNumber: [
    "code",
    "house number, hausnummer, hausnr, número porta, n porta, numéro rue, n rue, civico, numero civico, n civico",
    "street",
  ],
  otherTaxId: [
    "code",
    "tax number, steuernummer, nif, cif, dni, siret, siren, codice fiscale",
    "taxId",
  ],
  otherPhone: ["code", "mobile, mobil, handy, telemóvel, móvil, portable, cellulare", "phone"],
} satisfies Record<string, FieldDefinition>;

export type CustomerComponentName = keyof typeof CUSTOMER_COMPONENTS;

export type FieldName =
  | keyof typeof PART_FIELDS
  | keyof typeof VEHICLE_FIELDS
  | keyof typeof CUSTOMER_FIELDS
  | CustomerComponentName;

export interface ImportField {
  name: FieldName;
  kind: FieldKind;
  headers: string[];
  /** The record's field into which this column's value goes, if not `name`. */
  componentOf?: FieldName;
}

function listFields(definitions: Record<string, FieldDefinition>): ImportField[] {
  return Object.entries(definitions).map(([name, [kind, headers, componentOf]]) => ({
    name: name as FieldName,
    kind,
    headers: headers.split(", "),
    componentOf,
  }));
}

export const IMPORT_FIELDS: Record<ImportEntity, ImportField[]> = {
  parts: listFields(PART_FIELDS),
  vehicles: listFields(VEHICLE_FIELDS),
  customers: listFields({ ...CUSTOMER_FIELDS, ...CUSTOMER_COMPONENTS }),
};

/** Lists the fields that a checked row of `entity` can have. */
export function listRecordFields(entity: ImportEntity): ImportField[] {
  return IMPORT_FIELDS[entity].filter((field) => !field.componentOf);
}
