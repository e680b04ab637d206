import { addDays, datesIn, type SphereOutlook } from '@astro/contract';
import { colourOn, type SphereReading } from '@astro/jyotish';
import { describeFinding } from '../findings';
import { actionsOf } from './actions';
import { evidenceFrom } from './choice';
import type { Occasion } from './occasion';
import { questionsAbout } from './questions';
import { reasonFor } from './reason';

const WEEK_DAYS = 7;

export function describeSpheres(readings: SphereReading[], occasion: Occasion): SphereOutlook[] {
  const { forecast, date, day, stage, words } = occasion;
  const week = datesIn({ from: date, to: addDays(date, WEEK_DAYS - 1) });

  return readings.map((reading) => {
    const { sphere, colour, prevColour, findings, shift } = reading;
    const { text, named } = reasonFor(reading, occasion);
    const evidence = evidenceFrom([...named, ...findings]);
    const involved = shift ? [shift.finding, ...evidence] : evidence;
    return {
      key: sphere,
      colour,
      prevColour,
      reason: text,
      actions: actionsOf(reading, day, stage, words),
      planets: [
        ...new Set(involved.flatMap((each) => ('by' in each ? [each.planet, each.by] : [each.planet]))),
      ],
      week: week.map((each) => colourOn(forecast, sphere, each)),
      question: questionsAbout(sphere, stage, words).ask,
      evidence: evidence.map((finding) => ({ text: describeFinding(finding, words) })),
    };
  });
}
