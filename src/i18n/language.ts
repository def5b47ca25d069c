import './pluralRules';
import { i18n, type Messages } from '@lingui/core';
import type { Locale } from 'date-fns/locale';
import { useSyncExternalStore } from 'react';
import type { Language } from '../domain/languages';
import { declareLanguage, deviceLocale } from './device';

/** A catalogue, and the names of months and days with the day that starts the week. */
type Pack = { messages: Messages; calendar: Locale };

const PACKS: Record<Language, () => Promise<Pack>> = {
  en: () => import('./locales/en'),
  es: () => import('./locales/es'),
  'pt-BR': () => import('./locales/pt-BR'),
  'pt-PT': () => import('./locales/pt-PT'),
};

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  'pt-PT': 'Português (Portugal)',
};

/** The first that fits a device's locale. Portugal's regions are Unicode's. */
const NEAREST: [locale: RegExp, Language][] = [
  [/^(es|ca|eu|gl)\b/, 'es'],
  [/^pt-(Latn-)?(PT|AO|CH|CV|FR|GQ|GW|LU|MO|MZ|ST|TL)\b/i, 'pt-PT'],
  [/^pt\b/, 'pt-BR'],
];

const languageOf = (locale: string) =>
  NEAREST.find(([pattern]) => pattern.test(locale))?.[1] ?? 'en';

let calendar: Locale;
let wanted: Language;

export const activeCalendar = () => calendar;

export function activatePack(language: Language, pack: Pack) {
  calendar = pack.calendar;
  declareLanguage(language);
  i18n.loadAndActivate({ locale: language, messages: pack.messages });
}

/** Comes before any sentence is worded. With no choice, the language is the device's. */
export async function activateLanguage(choice?: Language) {
  const language = choice ?? languageOf(deviceLocale());
  wanted = language;
  if (language !== i18n.locale) {
    const pack = await PACKS[language]();
    if (language === wanted) {
      activatePack(language, pack);
    }
  }
}

const onChange = (listener: () => void) => i18n.on('change', listener);

/** As a `key`, it has everything under it worded again, also what was memoised. */
export const useLanguage = () =>
  useSyncExternalStore(onChange, () => i18n.locale);
