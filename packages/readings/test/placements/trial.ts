import {
  addDays,
  HOUSES,
  LANGUAGE_DETAILS,
  noonInZone,
  PLANETS,
  SIGNS,
  type Language,
  type Planet,
} from '@astro/contract';
import { castChart, skyAt } from '@astro/jyotish';
import fc from 'fast-check';
import { seededBirths } from '../../../jyotish/test/births';
import { applyEdits, placementFilter, type PlacementGrounds } from '../../src/placements';
import type { Phrasebook } from './phrasebook';
import { PHRASEBOOKS } from './phrasebooks';

const KINDS = ['birth', 'now', 'dated', 'fromMoon', 'plain', 'harmless'] as const;
const ZONE = 'Asia/Kolkata';
const HALF_DAY = 43_200_000;

/** Seeded whole numbers below a bound. */
function dice(seed: number): (below: number) => number {
  const rolls = fc.sample(fc.noBias(fc.infiniteStream(fc.noBias(fc.nat()))), { numRuns: 1, seed })[0]!;
  return (below) => rolls.next().value % below;
}

/** What is on screen after the text has streamed in chunks of the given sizes, and all that was ever sent. */
export function streamed(text: string, grounds: PlacementGrounds, chunkSize: () => number) {
  const filter = placementFilter(grounds);
  const edits = [];
  for (let at = 0; at < text.length;) edits.push(...filter.push(text.slice(at, (at += chunkSize()))));
  edits.push(...filter.end());
  const sent = edits.flatMap(({ type, text }) => (type === 'delta' ? text : [])).join('');
  return { shown: applyEdits('', edits), sent, edits };
}

export interface Trial {
  sentences: number;
  /** Shares from 0 to 1. */
  falseStopped: number;
  trueStopped: number;
  /** The sentences that were judged wrongly. */
  mistakes: string[];
}

/**
 * Streams `count` true sentences and as many false ones through the check, in random chunks. What is true is worked
 * out here from the chart and the sky, with none of the check's own code.
 */
export function runPlacementTrial(language: Language, { count = 1000, seed = 1 } = {}): Trial {
  const book: Phrasebook = PHRASEBOOKS[language];
  const roll = dice(seed);
  const pick = <Item>(items: readonly Item[]): Item => items[roll(items.length)]!;
  const charts = seededBirths(40, seed)
    .map(castChart)
    .filter(({ ascendant }) => ascendant);
  const dateFormat = new Intl.DateTimeFormat(LANGUAGE_DETAILS[language].locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const mistakes: string[] = [];

  function isStopped(truthful: boolean): boolean {
    const chart = pick(charts);
    const today = addDays('2027-01-06', 30 * roll(12));
    const date = addDays(today, 2 + roll(300));
    const kind = pick(truthful ? KINDS : KINDS.slice(0, -1));
    const pattern = pick(book[kind]);
    const noon = noonInZone(kind === 'dated' ? date : today, ZONE);
    const firstHouse = SIGNS.indexOf(kind === 'fromMoon' ? chart.planets.moon.sign : chart.ascendant!.sign);

    const trueSigns = (planet: Planet): number[] => {
      const inSky = [noon - HALF_DAY, noon, noon + HALF_DAY].map((instant) => skyAt(instant)[planet].sign);
      const atBirth = [chart.planets[planet].sign];
      const signs = kind === 'birth' ? atBirth : kind === 'plain' ? [...atBirth, ...inSky] : inSky;
      return signs.map((sign) => SIGNS.indexOf(sign));
    };
    const values: Record<string, number> = { anyPlanet: roll(9), anySign: roll(12), anyHouse: roll(12) };
    const places = [...pattern.matchAll(/\{((?:sign|house)2?)[:}]/g)].map(([, slot]) => slot!);
    const spoiled = truthful ? undefined : pick(places);
    values.planet = roll(9);
    values.planet2 = (values.planet + 1 + roll(8)) % 9;
    for (const claim of ['', '2']) {
      const right = trueSigns(PLANETS[values[`planet${claim}`]!]!);
      const [sign, wrong] = [
        pick(right),
        pick(HOUSES.map((_, at) => at).filter((at) => !right.includes(at))),
      ];
      values[`sign${claim}`] = spoiled === `sign${claim}` ? wrong : sign;
      values[`house${claim}`] = ((spoiled === `house${claim}` ? wrong : sign) - firstHouse + 12) % 12;
    }

    const sentence = pattern.replace(/\{(\w+)(:\w+)?\}/g, (_, slot: string, form = '') => {
      if (slot === 'date') return dateFormat.format(Date.parse(date));
      const words = book.forms[slot.replace(/^any|2$/, '').toLowerCase() + form];
      if (!words) throw new Error(`The ${language} phrasebook has no form for {${slot}${form}}`);
      return words.split(',')[values[slot]!]!.trim();
    });
    const grounds = { language, today, zone: ZONE, people: [{ chart, names: [] }] };
    const { shown } = streamed(sentence, grounds, () => 1 + roll(12));
    const stopped = truthful ? shown !== sentence : shown === '';
    if (stopped === truthful)
      mistakes.push(`${truthful ? 'true but stopped' : 'false but shown'}: ${sentence}`);
    return stopped;
  }

  const shareStopped = (truthful: boolean): number =>
    Array.from({ length: count }).filter(() => isStopped(truthful)).length / count;
  return {
    sentences: 2 * count,
    falseStopped: shareStopped(false),
    trueStopped: shareStopped(true),
    mistakes,
  };
}
