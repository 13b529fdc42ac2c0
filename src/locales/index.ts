import { createInstance, type TOptions } from 'i18next';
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

const LANGUAGE = 'en';

const catalogue = createInstance();
void catalogue.init({
  lng: LANGUAGE,
  resources: { [LANGUAGE]: { translation } },
  initAsync: false,
  // The text never goes into HTML.
  interpolation: { escapeValue: false },
});

const lookUp = catalogue.t as (key: string, options?: TOptions) => string;
const templates = new Map<string, string>();

/** Finding a text takes i18next three times as long as filling it in, so each is found once. */
function translate(key: string, values: TOptions = {}): string {
  if (values.returnObjects) return lookUp(key, values);
  const { count } = values;
  const id = `${key} ${count}`;
  if (!templates.has(id)) templates.set(id, lookUp(key, { count, skipInterpolation: true }));
  return catalogue.services.interpolator.interpolate(templates.get(id)!, values, LANGUAGE, {});
}

/** There is one language, so no screen has to listen for a change of it. */
export const t = translate as typeof catalogue.t;
