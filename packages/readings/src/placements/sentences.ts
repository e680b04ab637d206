import type { Lexicon } from './lexicon';

const STOP = /[\n.!?।॥。！？]/g;
const AFTER_STOP = /[.!?।॥。！？*_"'”’»」』)）]*/y;

/** The list or heading mark that opens a line. */
export const LINE_MARK = /^\s*(?:(?:[-*+•>]|#{1,6}|\p{Nd}{1,2}[.)])\s+)*/u;

function isAbbreviated(before: string, lexicons: Lexicon[]): boolean {
  if (/^\s*\p{Nd}{1,2}$/u.test(before)) return true;
  const word = /[\p{L}\p{M}\p{Nd}.]*$/u.exec(before.slice(-20))?.[0].toLowerCase() ?? '';
  return lexicons.some(
    ({ abbreviations, vocabulary }) =>
      abbreviations.has(word) || (vocabulary.dottedOrdinals && /^\d\d?$/.test(word)),
  );
}

/**
 * The length of the first sentence of `text`, with its stop and closing marks but not its line break. Undefined while
 * more text could change the answer. The search starts at `from`.
 */
export function sentenceLength(text: string, from: number, lexicons: Lexicon[]): number | undefined {
  STOP.lastIndex = from;
  for (let stop = STOP.exec(text); stop; stop = STOP.exec(text)) {
    if (stop[0] === '\n') return stop.index;
    AFTER_STOP.lastIndex = stop.index;
    const end = stop.index + (AFTER_STOP.exec(text)?.[0].length ?? 0);
    if (end === text.length) return undefined;
    const needsSpace = '.!?'.includes(stop[0]);
    if (needsSpace && !/\s/.test(text.charAt(end))) continue;
    if (stop[0] !== '.' || !isAbbreviated(text.slice(0, stop.index), lexicons)) return end;
  }
  return undefined;
}
