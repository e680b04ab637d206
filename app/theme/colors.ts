import type { Colour } from '@astro/contract';

const GOLD = '#e9c349';
const VIOLET = '#440fdb';
const WHITE = '#ffffff';

/** A six-digit hex colour at an opacity from 0 to 1. */
export function tint(hex: string, opacity: number): string {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Every text colour here keeps 4.5:1 on the page, on a card and on `raised`. */
export const colors = {
  page: '#130827',
  panel: '#1e1338',
  surface: '#231942',
  raised: '#2f2444',
  track: '#3a2f50',
  card: tint('#231942', 0.8),
  well: tint('#130827', 0.6),
  scrim: tint('#07020f', 0.72),
  clear: 'transparent',

  border: tint(WHITE, 0.1),
  edge: tint(WHITE, 0.17),
  /** The outline of a control, at 3:1. */
  outline: '#7a6f96',

  text: '#ebdcff',
  muted: '#a89ec0',
  lavender: '#c8bfff',
  gold: GOLD,
  onGold: '#241a00',
  violet: VIOLET,
  green: '#4ade80',
  amber: '#ff9f5a',
  red: '#f0788c',

  /** `goldWash` over the page, solid so that no star shows between the words. */
  goldGround: '#281b2a',
  goldWash: tint(GOLD, 0.1),
  goldLine: tint(GOLD, 0.4),
  violetWash: tint(VIOLET, 0.3),
} as const;

export type Tone = 'text' | 'muted' | 'lavender' | 'gold' | 'onGold' | Colour;

export const gradients = {
  gold: [GOLD, '#b08d1c'],
  violet: [VIOLET, '#2e0b96'],
  feature: [tint(VIOLET, 0.34), tint('#231942', 0.72)],
} as const;
