import type { Member } from '../cast';
import { replaceNames } from '../names';

const EMAIL = /[\p{L}\p{N}._%+-]{1,64}@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;

/** The texts as they may leave for a model: with labels for names, and no e-mail address. */
export function labelled(texts: string[], cast: Member[]): string[] {
  return replaceNames(
    texts.map((text) => (text.includes('@') ? text.replace(EMAIL, '[e-mail]') : text)),
    cast.map(({ name }) => name),
    (person) => cast[person]?.label ?? '',
  );
}

// Models sometimes leave the brackets out, or escape them.
const LABEL = /\\?\[P(\d\d?)\\?\]|(?<![A-Za-z\d])P(\d\d?)(?![A-Za-z\d])/g;
const UNFINISHED = /(?:\\?\[(?:P\d{0,2}\\?)?|\\|(?<![A-Za-z\d])P\d{0,2}|[A-Za-z\d]P\d{0,2})$/;

function withMarks(text: string, cast: Member[]): string {
  return text.replace(
    LABEL,
    (label, one?: string, other?: string) => cast[Number(one ?? other) - 1]?.mark ?? label,
  );
}

/** `withMarks` for a stream, in which a label may be cut in two. */
export async function* marked(chunks: AsyncIterable<string>, cast: Member[]): AsyncGenerator<string> {
  let held = '';
  for await (const chunk of chunks) {
    const text = held + chunk;
    const cut = UNFINISHED.exec(text)?.index ?? text.length;
    held = text.slice(cut);
    yield withMarks(text.slice(0, cut), cast);
  }
  yield withMarks(held, cast);
}
