import { lexiconsFor, sentenceJudge, type Grounds } from './check';
import { LINE_MARK, sentenceLength } from './sentences';
import { firstTerm } from './tokens';

/** Text to show, or the tail of what was shown, to take back. */
export interface Edit {
  type: 'delta' | 'retract';
  text: string;
}

export interface PlacementFilter {
  push: (chunk: string) => Edit[];
  /** Judges the last sentence, which may lack its stop. */
  end: () => Edit[];
  /** The sentences that were left out. */
  dropped: string[];
}

/** Longer than any planet, sign or house word, and than a sentence's closing marks. */
const LOOK_BACK = 40;

/**
 * Drops each sentence that puts a planet in the wrong sign or house. Text passes at once up to a sentence's first
 * planet, sign or house word; the rest waits for the sentence's end. How the text is cut up does not change the result.
 */
export function placementFilter(grounds: Grounds): PlacementFilter {
  const lexicons = lexiconsFor(grounds.language);
  const isTrue = sentenceJudge(grounds);
  const dropped: string[] = [];
  let edits: Edit[] = [];
  /** The text from the start of the current sentence, of which `shown` characters have been passed on. */
  let pending = '';
  let shown = 0;
  let holding = false;
  let opensLine = true;
  /** When a line's first sentence was dropped: its list mark, which goes to the next sentence of that line. */
  let orphanedMark: string | undefined;

  function show(end: number): void {
    if (end <= shown) return;
    const last = edits.at(-1);
    if (last?.type === 'delta') last.text += pending.slice(shown, end);
    else edits.push({ type: 'delta', text: pending.slice(shown, end) });
    shown = end;
  }

  function drop(sentence: string): void {
    dropped.push(sentence.trim());
    if (shown) edits.push({ type: 'retract', text: sentence.slice(0, shown) });
    if (opensLine) orphanedMark = LINE_MARK.exec(sentence)?.[0] ?? '';
  }

  /** Passes on or drops the first `length` characters; a length of 0 stands for a line break. */
  function settle(length: number): void {
    const sentence = pending.slice(0, length || 1);
    if (!length || isTrue(sentence)) {
      show(sentence.length);
      opensLine = !length;
    } else drop(sentence);
    pending = pending.slice(sentence.length);
    shown = 0;
    holding = false;
  }

  /** Closes the gap that a dropped first sentence left. False while it cannot tell whether the line goes on. */
  function mendLine(): boolean {
    if (orphanedMark === undefined) return true;
    pending = pending.replace(/^[^\S\n]+/, '');
    if (!pending) return false;
    pending = pending.startsWith('\n') ? pending.slice(1) : orphanedMark + pending;
    orphanedMark = undefined;
    return true;
  }

  function showOpening(): void {
    if (holding) return;
    const from = Math.max(pending.lastIndexOf(' ', shown - 1), shown - LOOK_BACK, 0);
    const [term] = lexicons
      .flatMap((lexicon) => firstTerm(pending.slice(from), lexicon) ?? [])
      .sort((a, b) => a.at - b.at);
    holding = term?.certain ?? false;
    show(term ? from + term.at : pending.length);
  }

  function advance(searchFrom: number): void {
    for (let from = searchFrom; mendLine(); from = 0) {
      const length = sentenceLength(pending, from, lexicons);
      if (length === undefined) return showOpening();
      settle(length);
    }
  }

  function taken(): Edit[] {
    const made = edits;
    edits = [];
    return made;
  }

  return {
    dropped,
    push(chunk) {
      const searchFrom = Math.max(pending.length - LOOK_BACK, 0);
      pending += chunk;
      advance(searchFrom);
      return taken();
    },
    end() {
      if (pending) settle(pending.length);
      return taken();
    },
  };
}

/** The text that is on screen after the edits. */
export function applyEdits(text: string, edits: Edit[]): string {
  return edits.reduce(
    (shown, edit) => (edit.type === 'delta' ? shown + edit.text : shown.slice(0, -edit.text.length)),
    text,
  );
}

/** The sentences of a finished text that put a planet where it is not. */
export function falsePlacementsIn(text: string, grounds: Grounds): string[] {
  const filter = placementFilter(grounds);
  filter.push(text);
  filter.end();
  return filter.dropped;
}
