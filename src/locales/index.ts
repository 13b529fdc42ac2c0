import { createInstance } from 'i18next';
import afford from './en/afford.json';
import common from './en/common.json';
import daily from './en/daily.json';
import debts from './en/debts.json';
import problems from './en/problems.json';
import reading from './en/reading.json';
import recurring from './en/recurring.json';
import safety from './en/safety.json';
import settings from './en/settings.json';

const translation = { afford, common, daily, debts, problems, reading, recurring, safety, settings };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const catalogue = createInstance();
void catalogue.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Saying so spares each look-up a test of the key's shape.
  keySeparator: '.',
  nsSeparator: false,
  // The text never goes into HTML.
  interpolation: { escapeValue: false },
});

/** There is one language, so no screen has to listen for a change of it. */
export const t = catalogue.t;
