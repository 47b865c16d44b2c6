import { createInstance } from 'i18next';

import { en } from './en';
import { formatCount } from './format';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', formatCount);
