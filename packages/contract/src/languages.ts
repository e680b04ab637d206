export const LANGUAGES = [
  'en',
  'hi',
  'ta',
  'te',
  'kn',
  'ml',
  'es',
  'pt',
  'de',
  'fr',
  'zh',
  'ja',
  'ru',
] as const;
export type Language = (typeof LANGUAGES)[number];

/** `locale` formats dates and numbers; `ownName` is what the picker shows; `englishName` is what a model is told. */
export const LANGUAGE_DETAILS: Record<Language, { locale: string; ownName: string; englishName: string }> = {
  en: { locale: 'en-GB', ownName: 'English', englishName: 'English' },
  hi: { locale: 'hi-IN', ownName: 'हिन्दी', englishName: 'Hindi' },
  ta: { locale: 'ta-IN', ownName: 'தமிழ்', englishName: 'Tamil' },
  te: { locale: 'te-IN', ownName: 'తెలుగు', englishName: 'Telugu' },
  kn: { locale: 'kn-IN', ownName: 'ಕನ್ನಡ', englishName: 'Kannada' },
  ml: { locale: 'ml-IN', ownName: 'മലയാളം', englishName: 'Malayalam' },
  es: { locale: 'es', ownName: 'Español', englishName: 'Spanish' },
  pt: { locale: 'pt-BR', ownName: 'Português', englishName: 'Portuguese' },
  de: { locale: 'de', ownName: 'Deutsch', englishName: 'German' },
  fr: { locale: 'fr', ownName: 'Français', englishName: 'French' },
  zh: { locale: 'zh-CN', ownName: '简体中文', englishName: 'Simplified Chinese' },
  ja: { locale: 'ja', ownName: '日本語', englishName: 'Japanese' },
  ru: { locale: 'ru', ownName: 'Русский', englishName: 'Russian' },
};
