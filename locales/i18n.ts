import { createInstance } from 'i18next';
import { Settings } from 'luxon';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Only for this locale has luxon names of its own. For any other it asks Intl, and Hermes on iOS cannot name a month
// or weekday that stands alone. The order of a date's parts is ours, in dates.ts.
Settings.defaultLocale = 'en-US';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing is ever rendered as HTML: React escapes text, and mail is plain.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const { t } = i18n;
