import type { Colour } from '@astro/contract';
import type { SphereReading } from '@astro/jyotish';
import { inTurn } from '../findings';
import type { Occasion } from './occasion';

/** From this many spheres of one colour, the headline speaks of the whole day. */
const MOST_OF_THE_DAY = { green: 6, amber: 7, red: 5 };

export function headlineFor(readings: SphereReading[], { day, words }: Occasion): string {
  const { headlines } = words.text.outlook;
  const count = (colour: Colour): number => readings.filter((reading) => reading.colour === colour).length;
  if (count('amber') >= MOST_OF_THE_DAY.amber) return inTurn(headlines.quiet, day);
  if (count('red') >= MOST_OF_THE_DAY.red) return inTurn(headlines.gentle, day);

  const colour = count('green') >= count('red') ? 'green' : 'red';
  const standingOut = readings.filter((reading) => reading.colour === colour);
  // What has just turned is the news.
  const turned = standingOut.filter(({ shift }) => shift);
  if (count('green') >= MOST_OF_THE_DAY.green && turned.length !== 1) return inTurn(headlines.bright, day);
  const { sphere } = inTurn(turned.length ? turned : standingOut, Math.floor(day / 2));
  return inTurn(headlines[colour][sphere], day);
}
