// Hermes has no Intl.PluralRules; without this import i18next falls back to one/other.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import ar from "../assets/locales/ar.json";
import en from "../assets/locales/en.json";
import type { Language } from "../types/preferences";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES: Record<Language, { translation: object }> = {
  en: { translation: en },
  ar: { translation: ar },
};

/** Locale strings write numbers as `{{count, integer}}`, which calls `formatInteger`. */
export const createTranslator = (
  language: Language,
  formatInteger: (value: number) => string,
): i18n => {
  const translator = createInstance();
  void translator.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add("integer", formatInteger);
  return translator;
};
