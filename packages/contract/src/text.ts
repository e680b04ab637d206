/** Counts code points after composition: the phone's engine has no `Intl.Segmenter`, and both sides must agree. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

// Controls and lone surrogates cannot be stored, and direction overrides would reorder the text around a name.
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}\u200B\u202A-\u202E\u2066-\u2069\uFEFF]/gu;

/** Typed text as it is stored: composed, trimmed and printable, with its line breaks. */
export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
}

/** Like `cleanText`, on one line. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

const DIGIT = /\p{Nd}/u;

function digitValue(digit: string): string {
  // Unicode lays out every script's digits in a row from zero.
  const point = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(point - before - 1))) before++;
  return String(before % 10);
}

/** Turns full-width forms, and the digits of any script, into ASCII. */
export function foldDigits(text: string): string {
  return text.normalize('NFKC').replace(/(?![0-9])\p{Nd}/gu, digitValue);
}
