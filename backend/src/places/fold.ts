// The bundled index holds names folded by these rules: rebuild the list after changing them.

/** Letters that decomposition leaves whole, and second spellings of one sound. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', ı: 'i', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ə: 'a', ς: 'σ',
  ൺ: 'ണ്', ൻ: 'ന്', ർ: 'ര്', ൽ: 'ല്', ൾ: 'ള്', '\u0901': '\u0902', ヶ: 'ケ',
};
const SPECIAL_LETTER = new RegExp(Object.keys(PLAIN_LETTERS).join('|'), 'g');

/** Accents, the nukta, joiners and apostrophes. Other marks stay, since they are the vowels of Indic scripts. */
const IGNORED = /[\u0300-\u036f]|\u093c|\p{Cf}|['`‘’ʻʼʾʿ]/gu;
/** Hindi writes a nasal before a stop either in full or as a dot: मुम्बई, मुंबई. */
const HALF_NASAL = /[ङञणनम]्(?=[क-घच-झट-ढत-धप-भ])/g;
const HIRAGANA = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA = 0x60;

/** Chinese and Japanese put no space between words, so each of their ideographs counts as one. */
const WORD = /\p{sc=Han}|(?:(?!\p{sc=Han})[\p{L}\p{M}\p{N}])+/gu;

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['г', ''],
]);

/** "City", "district", "province" and the like, which people add or leave out freely: 北京市, 北京. */
const RANK_SUFFIX = /(?<=..)[市区區县縣県镇鎮町村省府]+$/u;

/** The words of a name, without case, accents, width or punctuation. */
export function foldWords(text: string): string[] {
  const folded = text
    .replaceAll('´', '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(HALF_NASAL, '\u0902')
    .replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA));
  return folded.normalize('NFC').match(WORD) ?? [];
}

/** Joins folded words without spaces, so that "Navi Mumbai", "Navi-Mumbai" and "Navimumbai" are one name. */
export function keyOfWords(words: readonly string[]): string {
  // A last word is left alone: "st" may be the start of Stockholm.
  const expanded = words.map((word, at) =>
    at < words.length - 1 ? (ABBREVIATIONS.get(word) ?? word) : word,
  );
  return expanded.join('').replace(RANK_SUFFIX, '');
}

export const keyOf = (name: string): string => keyOfWords(foldWords(name));
