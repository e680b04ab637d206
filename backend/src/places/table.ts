const NEWLINE = 0x0a;
const TAB = 0x09;
const ZERO = 0x30;

/**
 * Lines of `number TAB key [TAB more]`, sorted by key. They stay UTF-8 bytes until one is asked for, since as objects
 * they would take ten times the memory and seconds to load.
 */
export class SortedTable {
  /** The number that opens each line. */
  readonly numbers: Uint32Array;
  private readonly keyStarts: Uint32Array;

  constructor(private readonly bytes: Buffer) {
    let count = 0;
    for (let at = 0; at < bytes.length; at++) if (bytes[at] === NEWLINE) count++;
    this.numbers = new Uint32Array(count);
    this.keyStarts = new Uint32Array(count);
    for (let row = 0, at = 0; row < count; row++) {
      let number = 0;
      for (; bytes[at] !== TAB; at++) number = number * 10 + (bytes[at] ?? ZERO) - ZERO;
      this.numbers[row] = number;
      this.keyStarts[row] = ++at;
      while (bytes[at++] !== NEWLINE);
    }
  }

  /** The key and the cells after it. */
  cells(row: number): string[] {
    const start = this.keyStarts[row];
    return this.bytes.toString('utf8', start, this.bytes.indexOf(NEWLINE, start)).split('\t');
  }

  /** The rows from `start` up to `exactEnd` have this key; those from there up to `end` only begin with it. */
  find(key: string): { start: number; exactEnd: number; end: number } {
    return {
      start: this.firstRow((other) => other >= key),
      exactEnd: this.firstRow((other) => other > key),
      end: this.firstRow((other) => other > key && !other.startsWith(key)),
    };
  }

  private firstRow(isPast: (key: string) => boolean): number {
    let low = 0;
    let high = this.numbers.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (isPast(this.cells(middle)[0] ?? '')) high = middle;
      else low = middle + 1;
    }
    return low;
  }
}

export type TableRow = [number: number, key: string, ...more: (string | number)[]];

/** The text that `SortedTable` reads. */
export function tableText(rows: TableRow[]): string {
  const sorted = rows.toSorted((a, b) => (a[1] === b[1] ? a[0] - b[0] : a[1] < b[1] ? -1 : 1));
  return sorted.map((row) => `${row.join('\t')}\n`).join('');
}
