import { createInstance } from 'i18next';

import * as de from '@/locales/de';
import * as en from '@/locales/en';

import { createFormatters, type Formatters } from './formatters';
import type { Language } from './language';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/** The dotted path of every string in Messages. */
type KeyPath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPath<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = KeyPath<typeof en>;

/** A value named count selects the key's _one or _other form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Locale extends Formatters {
  language: Language;
  t: Translate;
}

function createLocale(language: Language, messages: typeof en): Locale {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: messages } },
    // React and the PDF template escape text when they render it.
    interpolation: { escapeValue: false },
  });
  return {
    language,
    t: (key, values = {}) => {
      const count = typeof values.count === 'number' ? values.count : undefined;
      return translator.t(key, { count, replace: values });
    },
    ...createFormatters(language),
  };
}

export const locales: Record<Language, Locale> = {
  de: createLocale('de', de),
  en: createLocale('en', en),
};
