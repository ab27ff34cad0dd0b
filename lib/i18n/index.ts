import i18next from 'i18next';

import { account } from './en/account';
import { booking } from './en/booking';
import { common } from './en/common';
import { compare } from './en/compare';
import { directions } from './en/directions';
import { journey } from './en/journey';
import { map } from './en/map';
import { outing } from './en/outing';
import { plan } from './en/plan';
import { preferences } from './en/preferences';
import { rescue } from './en/rescue';
import { results } from './en/results';
import { saved } from './en/saved';
import { stops } from './en/stops';
import { travellers } from './en/travellers';

const en = {
  account,
  booking,
  common,
  compare,
  directions,
  journey,
  map,
  outing,
  plan,
  preferences,
  rescue,
  results,
  saved,
  stops,
  travellers,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = i18next;

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Strings are drawn as text, never as HTML.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components use `useTranslation`. */
export const t = i18n.t;
