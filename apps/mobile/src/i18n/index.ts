import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import * as en from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Right-to-left scripts, and the marks that set a direction. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F\u202A-\u202E\u2066-\u2069]/;

/** Keeps a value from reordering the words around it, or turning the sentence that it begins. */
const isolate = (value: string) =>
  RIGHT_TO_LEFT.test(value) ? `\u200E\u2068${value}\u2069` : value;

/** Makes `useTranslation` work, at once and outside any React tree too. */
export function startI18n() {
  void createInstance()
    .use(initReactI18next)
    .init({
      lng: "en",
      resources: { en: { translation: { ...en } } },
      initAsync: false,
      // React escapes markup itself. A user's text must also never be read as a key or a variable.
      interpolation: { escapeValue: true, escape: isolate, skipOnVariables: true },
    });
}
