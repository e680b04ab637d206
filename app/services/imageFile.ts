export const PNG = 'image/png';

export type ImageOutcome = 'saved' | 'shared' | 'cancelled';

// File systems allow 255 bytes, and a character takes up to four.
const LONGEST_NAME = 56;

/** Only the letters and digits of the parts, in any script, joined by hyphens. */
export function safeFileName(parts: string[]): string {
  const words = parts.join(' ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return Array.from(words.join('-')).slice(0, LONGEST_NAME).join('').replace(/-$/, '');
}
