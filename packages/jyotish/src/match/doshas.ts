import type { Sign } from '@astro/contract';
import { friendship, lordOf } from '../sky/dignity';
import type { Placement } from '../sky/types';
import { houseFrom } from '../sky/zodiac';
import type { Cancellation, Dosha, KootaScore } from './types';

/** `timed` says that both birth times are known. The Moon crosses four padas, and so four navamsas, in a day. */
type Test = (a: Placement, b: Placement, timed: boolean) => boolean;

function lordsAreFriends(a: Sign, b: Sign): boolean {
  return friendship(lordOf(a), lordOf(b)) === 'friend' && friendship(lordOf(b), lordOf(a)) === 'friend';
}

const TESTS: Record<Cancellation, Test> = {
  friendly_lords: (a, b) => lordsAreFriends(a.sign, b.sign),
  friendly_navamsa_lords: (a, b, timed) => timed && lordsAreFriends(a.navamsa, b.navamsa),
  opposite_signs: (a, b) => houseFrom(a.sign, b.sign) === 7,
  distinct_moons: (a, b, timed) =>
    a.nakshatra === b.nakshatra ? a.sign !== b.sign || (timed && a.pada !== b.pada) : a.sign === b.sign,
};

/** The gravest first, each with what cancels it. */
const DOSHAS: [Dosha, Cancellation[]][] = [
  ['nadi', ['distinct_moons']],
  ['bhakoot', ['friendly_lords']],
  ['gana', ['friendly_lords', 'friendly_navamsa_lords']],
  ['graha_maitri', ['opposite_signs', 'friendly_navamsa_lords']],
];

const MOST_POINTS_OF_A_DOSHA = 1;

export function doshasOf(
  kootas: KootaScore[],
  a: Placement,
  b: Placement,
  timed: boolean,
): { dosha: Dosha; cancelledBy: Cancellation | undefined }[] {
  return DOSHAS.filter(([dosha]) =>
    kootas.some(({ koota, points }) => koota === dosha && points <= MOST_POINTS_OF_A_DOSHA),
  ).map(([dosha, remedies]) => ({
    dosha,
    cancelledBy: remedies.find((remedy) => TESTS[remedy](a, b, timed)),
  }));
}
