import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Initialized synchronously, so notifications and headless widget updates can use it without React. */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text is rendered by native text views, never as HTML.
  interpolation: { escapeValue: false },
});
