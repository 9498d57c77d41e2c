import { I18n } from 'i18n-js';

import { de } from './de';
import { en } from './en';

type PluralForms = { one: string; other: string };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralForms ? Key : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<typeof en>;

/** `count` in `values` selects the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const translations = { en, de };

export type Language = keyof typeof translations;

export function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && languageCode in translations;
}

export function createTranslator(language: Language): Translate {
  const i18n = new I18n(translations, { locale: language });
  // The default replaces placeholders one after another, which would also expand "{{count}}" in a user's title.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => String(values[name]));
  return (key, values) => i18n.t(key, values);
}
