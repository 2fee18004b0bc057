import { createInstance } from 'i18next';
import { catalog } from './en/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalog };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: catalog } },
  initAsync: false,
  // React Native draws strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');
