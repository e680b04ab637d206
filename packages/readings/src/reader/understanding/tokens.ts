import { foldDigits } from '@astro/contract';

const LONGEST_WORD = 48;

// Each Chinese or Japanese character is a word, so that phrases match without spaces; a numeral stays whole.
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー`;
const wordPattern = (extra: string): RegExp =>
  new RegExp(
    String.raw`\d+|[一二三四五六七八九十]+|[${UNSPACED}]|(?:(?![${UNSPACED}])[\p{L}\p{M}${extra}])+`,
    'gu',
  );
const WORD = wordPattern('');
const WORD_OF_TERM = wordPattern('*#');

/** Letters that keyboards produce in more than one way. */
const VARIANTS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  'ँ': 'ं',
  ൺ: 'ണ്',
  ൻ്: 'ന്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
};
const VARIANT = new RegExp(Object.keys(VARIANTS).join('|'), 'g');

// Accents, the Devanagari nukta, and invisible joiners and selectors.
const MARKS = /[\u0300-\u036f]|\u093c|\p{Default_Ignorable_Code_Point}/gu;

function fold(text: string): string {
  return foldDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS, '')
    .normalize('NFC')
    .replace(VARIANT, (letter) => VARIANTS[letter] ?? letter);
}

/** A text's words, without case, accents or punctuation. */
export function tokensOf(text: string): string[] {
  return (fold(text).match(WORD) ?? []).map((word) => word.slice(0, LONGEST_WORD));
}

/** The same for a lexicon's term, which keeps its `*` and `#`. */
export function tokensOfTerm(term: string): string[] {
  return fold(term).match(WORD_OF_TERM) ?? [];
}

/** Equal for two spellings of one question. */
export function fingerprint(text: string): string {
  return tokensOf(text).join(' ');
}
