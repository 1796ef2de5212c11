import { html } from "hono/html";

import type { Certificate, CertificateContent } from "./certificate";
import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import it from "./locales/it.json";
import pt from "./locales/pt.json";
import { createFormatters } from "../common/formatters";
import type { Language } from "../common/language";
import { type Markup, renderPrintDocument } from "../common/printDocument";
import type { Address } from "../common/validation";
import { type CompanyCountry, COUNTRY_DEFAULTS } from "../company/countries";
import { getCountryName } from "../company/countryNames";

const TEXTS: Record<Language, typeof en> = { de, en, es, fr, it, pt };

/** International distinguishing signs of the country of registration. */
// prettier-ignore
const COUNTRY_MARKS: Partial<Record<string, string>> = {
  AT: "A", BE: "B", BG: "BG", CH: "CH", CY: "CY", CZ: "CZ", DE: "D", DK: "DK", EE: "EST", ES: "E",
  FI: "FIN", FR: "F", GB: "UK", GR: "GR", HR: "HR", HU: "H", IE: "IRL", IT: "I", LT: "LT", LU: "L",
  LV: "LV", MT: "M", NL: "NL", NO: "N", PL: "PL", PT: "P", RO: "RO", SE: "S", SI: "SLO", SK: "SK",
} satisfies Record<CompanyCountry, string>;

const CERTIFICATE_STYLES = `
  header { padding-bottom: 3mm; border-bottom: 0.6mm solid #0f172a; }
  h2 { margin: 4.5mm 0 1mm; }
  th, td { padding: 1.1mm 2mm 1.1mm 0; }
  th { width: 58mm; font-weight: 400; }
  .statement { margin-top: 5mm; }
  .signatures { display: flex; gap: 14mm; margin-top: 20mm; break-inside: avoid; }
  .signatures p { flex: 1; padding-top: 1.5mm; border-top: 0.3mm solid #0f172a; font-size: 9pt; }
`;

function formatAddress({ street, postcode, city }: Address): string {
  return `${street}, ${`${postcode} ${city}`.trim()}`;
}

function renderSection(title: string, rows: [label: string, value: string][]): Markup {
  const filledRows = rows.filter(([, value]) => value !== "");
  return html`<h2>${title}</h2>
    <table>
      ${filledRows.map(
        ([label, value]) =>
          html`<tr>
            <th>${label}</th>
            <td>${value}</td>
          </tr>`,
      )}
    </table>`;
}

/** Renders the minimum content of Decision 2002/151/EC in the issuer's language. */
export function renderCertificateHtml(
  {
    number,
    issueDate,
    replacesNumber,
  }: Pick<Certificate, "number" | "issueDate" | "replacesNumber">,
  content: CertificateContent,
): string {
  const { issuer, vehicle, holder, registrationCountry } = content;
  const { language } = COUNTRY_DEFAULTS[issuer.country];
  const { formatDate } = createFormatters(COUNTRY_DEFAULTS[issuer.country]);
  const texts = TEXTS[language];
  const sections = [
    renderSection(texts.issuer, [
      [texts.name, issuer.name],
      [
        texts.address,
        `${formatAddress(issuer.address)}, ${getCountryName(issuer.country, language)}`,
      ],
      [texts.licence, issuer.wasteLicence],
      [texts.taxId, issuer.taxId],
    ]),
    renderSection(texts.authority, [
      [texts.name, content.authorityName],
      [texts.address, content.authorityAddress],
    ]),
    renderSection(texts.vehicle, [
      [texts.registrationCountry, getCountryName(registrationCountry, language)],
      [texts.countryMark, COUNTRY_MARKS[registrationCountry] ?? ""],
      [texts.plate, vehicle.plate],
      [texts.vin, vehicle.vin],
      [texts.vehicleClass, content.vehicleClass],
      [texts.makeAndModel, `${vehicle.make} ${vehicle.model}`],
      [texts.entryDate, formatDate(vehicle.entryDate)],
      [texts.registrationDocument, texts.papers[content.papers]],
    ]),
    renderSection(texts.holder, [
      [texts.name, holder.name],
      [texts.address, formatAddress(holder.address)],
      [texts.nationality, getCountryName(holder.nationality, language)],
      [texts.idNumber, holder.idNumber],
    ]),
  ];
  const body = html`<header>
      <h1>${texts.title}</h1>
      <p><strong>${number}</strong> · ${texts.issueDate}: ${formatDate(issueDate)}</p>
      ${replacesNumber ? html`<p>${texts.replaces} ${replacesNumber}</p>` : ""}
      <p class="secondary">${texts.legalBasis}</p>
    </header>
    ${sections}
    <p class="statement">${texts.statement}</p>
    <div class="signatures">
      <p>${texts.issuerSignature}</p>
      <p>${texts.holderSignature}</p>
    </div>`;
  return renderPrintDocument({ language, title: number, styles: CERTIFICATE_STYLES, body });
}
