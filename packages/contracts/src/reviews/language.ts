import { text } from '../input';

/** The languages offered for a review, each under its own name. A phone's own is always allowed. */
export const LANGUAGE_NAMES: Record<string, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
  sv: 'Svenska',
  da: 'Dansk',
  nb: 'Norsk',
  fi: 'Suomi',
  pl: 'Polski',
  cs: 'Čeština',
  tr: 'Türkçe',
  id: 'Bahasa Indonesia',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
  he: 'עברית',
  ar: 'العربية',
  hi: 'हिन्दी',
  ja: '日本語',
  ko: '한국어',
  zh: '中文',
};

export const languageSchema = text().matches(
  /^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/,
  '${path} is not a language code',
);

/** `pt-BR` is `pt`. */
export function baseLanguage(tag: string): string {
  return tag.replace(/-.*/, '').toLowerCase();
}

export function isSameLanguage(first: string, second: string): boolean {
  return baseLanguage(first) === baseLanguage(second);
}

export function languageName(tag: string): string {
  return LANGUAGE_NAMES[baseLanguage(tag)] ?? tag.toUpperCase();
}
