import type { Piece } from '../answerers/answerer';

/** The line between an answer and its follow-ups. */
export const MARKER = '[[FOLLOW-UPS]]';

// Models restyle the marker: "**Follow-ups:**", "### Follow-up questions", "FOLLOW_UPS:". Within a line it counts only
// in brackets or capitals, since a doctor's visit has follow-ups too.
const WORDS = '[Ff](?:ollow|OLLOW)[ _\\-\u2011]?[Uu][Pp][Ss]?(?: [Qq](?:uestions|UESTIONS))?';
const ANY_MARKER = [
  `[*_]*\\[\\[? ?${WORDS}(?= ?\\])`,
  '[ *_#<[]*(?<![A-Za-z])FOLLOW[ _-]?UPS',
  `(?<=^|\\n)[ *_#>\\[<-]*${WORDS}[ *_\\]>]*(?=[:：\\n])`,
].join('|');
const SPELLINGS = ['followupsquestions', 'followupquestions'];
const MAY_OPEN = /(?<=^|\n)[^\n]{0,36}$|[*_]*\[[^\n]{0,24}$|[*_]+$|[*_]*\bF[A-Z_ -]{0,10}$/g;

/** Where a marker may have begun at the end of the text, or else its length. */
function safeLength(text: string, from: number): number {
  MAY_OPEN.lastIndex = from;
  for (let tail = MAY_OPEN.exec(text); tail?.[0]; tail = MAY_OPEN.exec(text)) {
    const letters = tail[0].toLowerCase().replace(/[ *_#>[\]<\-\u2011]/g, '');
    if (SPELLINGS.some((spelling) => spelling.startsWith(letters))) return tail.index;
    MAY_OPEN.lastIndex = tail.index + 1;
  }
  return text.length;
}

function followUpsIn(trailer: string): string[] {
  return trailer
    .split(/\n|\||(?<=[?？])/)
    .map((line) => line.replace(/^(?:[\s*_\-•:：>[\],"“]|\d[.)])+|[\s*_\]"”]+$/g, ''))
    .filter((line) => /\p{L}/u.test(line) && !/^\/?follow.?ups?$/i.test(line));
}

/** Parts a model's reply into the answer, as it arrives, and the follow-ups after the marker. */
export async function* splitTrailer(chunks: AsyncIterable<string>): AsyncGenerator<Piece> {
  let reply = '';
  let passed = 0;
  let marker: RegExpExecArray | null = null;
  const markers = new RegExp(ANY_MARKER, 'g');
  for await (const chunk of chunks) {
    reply += chunk;
    if (marker) continue;
    markers.lastIndex = passed;
    marker = markers.exec(reply);
    const end = marker?.index ?? safeLength(reply, passed);
    if (end > passed) yield { text: reply.slice(passed, end) };
    passed = end;
  }
  if (marker) yield { followUps: followUpsIn(reply.slice(marker.index + marker[0].length)) };
  // What is left may be a marker that the reply ended in.
  else if (!/\[|follow/i.test(reply.slice(passed))) yield { text: reply.slice(passed) };
}
