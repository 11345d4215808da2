import { createInstance } from 'i18next';
import { Settings } from 'luxon';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Without a default, luxon asks Intl for the system locale on every call.
Settings.defaultLocale = 'en-GB';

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
