import de from "./locales/de.json";
import en from "./locales/en.json";
import es from "./locales/es.json";
import fr from "./locales/fr.json";
import it from "./locales/it.json";
import pt from "./locales/pt.json";
import type { Language } from "../common/language";

type InvoiceTexts = typeof en;

/** The wording of documents and e-mails, which follows the company's language. */
export const INVOICE_TEXTS: Record<Language, InvoiceTexts> = { de, en, es, fr, it, pt };
