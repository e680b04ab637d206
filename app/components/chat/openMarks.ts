const count = (text: string, mark: RegExp): number => text.match(mark)?.length ?? 0;

/** Markdown that is still arriving, made whole, so that its marks never show as text on the way. */
export function closeOpenMarks(partial: string): string {
  const text = partial
    // A line that so far holds only the mark of a list, heading, quotation or rule.
    .replace(/(^|\n)[ \t]*(?:[-+#>=]+|\d{1,3}[.)]?)[ \t]*$/, '$1')
    // A link or image whose address has not ended.
    .replace(/!\[[^\]\n]*(?:\](?:\([^)\n]*)?)?$/, '')
    .replace(/\[([^[\]\n]*)(?:\](?:\([^)\n]*)?)?$/, '$1')
    // Marks at the very end may be half of a pair; those that were whole are put back below.
    .replace(/(?<![\s*_`])[\s*_`]+$|^[\s*_`]+$/, '');

  const lastLine = text.slice(text.lastIndexOf('\n') + 1).replace(/^\s*\* /, '');
  const open: [mark: string, odd: number][] = [
    ['`', count(lastLine, /`/g)],
    ['*', count(lastLine.replaceAll('**', '').replaceAll(' * ', ' '), /\*/g)],
    ['_', count(lastLine, /(?:^|\s)_(?=[^\s_])|[^\s_]_(?=$|[\s.,;:!?])/g)],
    ['**', count(lastLine, /\*\*/g)],
  ];
  return text + open.map(([mark, times]) => (times % 2 ? mark : '')).join('');
}
