import { NAKSHATRAS, SIGNS, type House, type Nakshatra, type Sign } from '@astro/contract';

/** Which of the zodiac's equal parts holds a longitude, from 0. Each includes its start and excludes its end. */
export function partOf(longitude: number, parts: number): number {
  return Math.floor((longitude * parts) / 360) % parts;
}

export function signAt(longitude: number): Sign {
  return SIGNS[partOf(longitude, 12)]!;
}

export function nakshatraAt(longitude: number): Nakshatra {
  return NAKSHATRAS[partOf(longitude, 27)]!;
}

/** The house that `to` is, counting `from` as the first. */
export function houseFrom(from: Sign, to: Sign): House {
  return (((SIGNS.indexOf(to) - SIGNS.indexOf(from) + 12) % 12) + 1) as House;
}

export function signOfHouse(from: Sign, house: House): Sign {
  return SIGNS[(SIGNS.indexOf(from) + house - 1) % 12]!;
}
