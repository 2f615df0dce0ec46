import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { account } from './en/account';
import { agencyAdmin } from './en/agencyAdmin';
import { assistant } from './en/assistant';
import { billing } from './en/billing';
import { certifications } from './en/certifications';
import { common } from './en/common';
import { csvImport } from './en/csvImport';
import { dosing } from './en/dosing';
import { formulary } from './en/formulary';
import { home } from './en/home';
import { hospitals } from './en/hospitals';
import { manuals } from './en/manuals';
import { narratives } from './en/narratives';
import { protocols } from './en/protocols';
import { settings } from './en/settings';
import { shifts } from './en/shifts';

const translation = {
  account,
  agencyAdmin,
  assistant,
  billing,
  certifications,
  common,
  csvImport,
  dosing,
  formulary,
  home,
  hospitals,
  manuals,
  narratives,
  protocols,
  settings,
  shifts,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
