import { castChart } from '@astro/jyotish';
import { birthAt } from '../../../jyotish/test/births';
import type { PlacementGrounds } from '../../src/placements';

export const BIRTH = birthAt('1990-05-17T06:45:00+05:30', 13.08, 80.27);

/**
 * At birth: ascendant and Sun in Taurus, Jupiter in Gemini, Ketu in Cancer, Moon, Saturn and Rahu in Capricorn, Mars
 * in Aquarius, Venus in Pisces, Mercury in Aries.
 *
 * Today: Sun, Moon and Mercury in Sagittarius (until 14, 8 and 10 January), Mars in Leo (until 10 March, then Cancer),
 * Jupiter in Leo (until 25 January, then Cancer), Venus in Scorpio, Saturn in Pisces (until 3 June, then Aries).
 */
export const GROUNDS: PlacementGrounds = {
  language: 'en',
  today: '2027-01-06',
  zone: 'Asia/Kolkata',
  people: [{ chart: castChart(BIRTH), names: ['Asha'] }],
};
