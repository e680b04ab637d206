import type { Language } from '@astro/contract';

/** The scripts that Manrope and Noto Serif do not cover. */
export type Script = IndicScript | 'chinese' | 'japanese';
type IndicScript = (typeof INDIC)[number][0];

const INDIC = [
  ['devanagari', /[\u0900-\u097F]/],
  ['tamil', /[\u0B80-\u0BFF]/],
  ['telugu', /[\u0C00-\u0C7F]/],
  ['kannada', /[\u0C80-\u0CFF]/],
  ['malayalam', /[\u0D00-\u0D7F]/],
] as const;

const KANA = /[\u3040-\u30FF\uFF66-\uFF9F]/;
const HAN = /[\u3400-\u9FFF]/;
// Everyday simplified forms, which Japanese never uses and its font lacks.
const SIMPLIFIED = /[们这吗么该时个说对运业财爱结换关张刘陈杨]/;

/** The scripts in a text. Han characters are drawn differently in Japan, so the app's language settles a doubt. */
export function scriptsIn(text: string, language: Language): Script[] {
  const scripts: Script[] = INDIC.filter(([, letters]) => letters.test(text)).map(([script]) => script);
  const han = HAN.test(text);
  const chinese = han && (SIMPLIFIED.test(text) || (language !== 'ja' && !KANA.test(text)));
  if (KANA.test(text) || (han && !chinese)) scripts.push('japanese');
  if (chinese) scripts.push('chinese');
  return scripts;
}

export function isIndic(script: Script): script is IndicScript {
  return script !== 'chinese' && script !== 'japanese';
}
