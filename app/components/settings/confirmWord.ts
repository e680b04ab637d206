const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\p{Cf}\p{P}\u0300-\u036F]/gu, '');

/** Whether one of the words was typed, whatever its case, accents, width, spaces or quotation marks. */
export function isOneOf(typed: string, words: string[]): boolean {
  return words.map(fold).includes(fold(typed));
}
