import { SIGNS, type Sign } from '@astro/contract';

export type ChartStyle = 'north' | 'south';

/** Left, top, width and height, in hundredths of the chart's side. */
export type Box = readonly [left: number, top: number, width: number, height: number];

export interface Cell {
  sign: Sign;
  /** Where the planets go. */
  body: Box;
  /** Where the sign's number or name goes. */
  mark: Box;
}

const markAt = (x: number, y: number): Box => [x - 4, y - 3, 8, 6];

// North Indian: the houses keep their places, anticlockwise from the top diamond, and the signs turn.
const NORTH_HOUSES: Omit<Cell, 'sign'>[] = [
  { body: [36, 12, 28, 26], mark: markAt(50, 44) },
  { body: [11, 1, 28, 15], mark: markAt(25, 20) },
  { body: [1, 12, 15, 26], mark: markAt(20, 25) },
  { body: [11, 37, 28, 26], mark: markAt(44, 50) },
  { body: [1, 62, 15, 26], mark: markAt(20, 75) },
  { body: [11, 84, 28, 15], mark: markAt(25, 80) },
  { body: [36, 62, 28, 26], mark: markAt(50, 56) },
  { body: [61, 84, 28, 15], mark: markAt(75, 80) },
  { body: [84, 62, 15, 26], mark: markAt(80, 75) },
  { body: [61, 37, 28, 26], mark: markAt(56, 50) },
  { body: [84, 12, 15, 26], mark: markAt(80, 25) },
  { body: [61, 1, 28, 15], mark: markAt(75, 20) },
];

// South Indian: the signs keep their places, clockwise round a 4×4 grid, with Pisces at the top left.
// prettier-ignore
const SOUTH_SQUARES: Record<Sign, [column: number, row: number]> = {
  pisces: [0, 0], aries: [1, 0], taurus: [2, 0], gemini: [3, 0],
  aquarius: [0, 1], cancer: [3, 1],
  capricorn: [0, 2], leo: [3, 2],
  sagittarius: [0, 3], scorpio: [1, 3], libra: [2, 3], virgo: [3, 3],
};

/** The lines inside the frame. */
export const LINES: Record<ChartStyle, string> = {
  north: 'M0 0 100 100M100 0 0 100M50 0 100 50 50 100 0 50Z',
  south: 'M25 0V100M75 0V100M0 25H100M0 75H100M50 0V25M50 75V100M0 50H25M75 50H100',
};

export function cellsOf(style: ChartStyle, ascendant: Sign | null): Cell[] {
  const first = ascendant ? SIGNS.indexOf(ascendant) : 0;
  return SIGNS.flatMap((sign, index): Cell[] => {
    if (style === 'north') {
      const house = NORTH_HOUSES[(index - first + 12) % 12];
      return house ? [{ sign, ...house }] : [];
    }
    const [column, row] = SOUTH_SQUARES[sign];
    return [
      { sign, body: [column * 25 + 1, row * 25 + 6, 23, 18], mark: [column * 25 + 1, row * 25 + 1, 23, 6] },
    ];
  });
}

/** The outline of the first house. */
export function risingShape(style: ChartStyle, ascendant: Sign): string {
  const [column, row] = SOUTH_SQUARES[ascendant];
  return style === 'north' ? 'M50 0 75 25 50 50 25 25Z' : `M${column * 25} ${row * 25}h25v25h-25Z`;
}
