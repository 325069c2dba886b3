import { parseISO } from 'date-fns/parseISO';
import { getLocales } from 'expo-localization';

export function deviceLanguage(): string {
  return getLocales()[0].languageCode ?? 'en';
}

export function deviceCurrency(): string {
  return getLocales()[0].currencyCode ?? 'USD';
}

/** A year, a month or a day, written as precisely as it is known. */
export function formatDate(date: string): string {
  const parts = date.split('-').length;
  if (parts === 1) return date;
  return parseISO(date).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: parts === 3 ? 'numeric' : undefined,
  });
}
