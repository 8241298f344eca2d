import { LANGUAGES, type Language } from '@alun/core';
import { createInstance, type i18n, type ResourceLanguage } from 'i18next';
import * as messages from './messages';

type Namespaces = typeof messages;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

function getResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(messages).map(([name, namespace]) => [name, namespace[language]]),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    resources: Object.fromEntries(LANGUAGES.map((code) => [code, getResources(code)])),
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Looks `reason` up in the `errors` group of every namespace. */
export function translateErrorReason(instance: i18n, reason: string | null): string {
  for (const namespace of Object.keys(messages)) {
    const message: unknown = instance.getResource(instance.language, namespace, `errors.${reason}`);
    if (typeof message === 'string') return message;
  }
  return instance.t('errors.unknown');
}
