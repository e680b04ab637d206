import { LANGUAGES, type Language } from '@astro/contract';
import { getRandomValues } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** The first of the device's preferred languages that the app speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((key) => key === languageCode));
  return spoken[0] ?? 'en';
}

/** A version 4 UUID. Browsers withhold `randomUUID` from a page on plain HTTP, as on a home network. */
export function newId(): string {
  const random = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (kind, at: number) => {
    const byte = random[at] ?? 0;
    return (kind === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}
