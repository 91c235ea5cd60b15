import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import * as en from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Makes `useTranslation` work, at once and outside any React tree too. */
export function startI18n() {
  void createInstance()
    .use(initReactI18next)
    .init({
      lng: "en",
      resources: { en: { translation: { ...en } } },
      initAsync: false,
      // React escapes text itself. A user's text must also never be read as a key or a variable.
      interpolation: { escapeValue: false, skipOnVariables: true },
    });
}
