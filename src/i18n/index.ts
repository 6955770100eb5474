// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { Language } from '@/domain/records';

import { en } from './en';
import { zh } from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, zh: { translation: zh } },
    initAsync: false,
    // React Native renders text nodes, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
