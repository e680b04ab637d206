import type { Language } from '@astro/contract';
import { useAppSelector } from './useStore';

/** The account's language, or before sign-in the one picked, or else the device's. */
export const useLanguage = (): Language => useAppSelector((state) => state.device.language);
