// Prints whole outlooks as a user would read them, for checking a language's wording:
//   npx tsx packages/readings/scripts/printOutlook.ts ta --person child --days 7 --date 2027-01-06
import { parseArgs } from 'node:util';
import {
  addDays,
  ageOn,
  dateInZone,
  dateSchema,
  languageSchema,
  NAMES,
  type Relation,
} from '@astro/contract';
import { castChart, forecastFor } from '@astro/jyotish';
import { composeOutlook, type ComposedOutlook } from '../src';

const ZONE = 'Asia/Kolkata';
const CHENNAI = { lat: 13.0827, lon: 80.2707, utcOffsetSeconds: 19_800 };

const PEOPLE: Record<string, { name: string; relation: Relation; born: string; timeKnown: boolean }> = {
  adult: { name: 'Asha', relation: 'self', born: '1990-05-14T06:45', timeKnown: true },
  untimed: { name: 'Ravi', relation: 'self', born: '1987-11-02T12:00', timeKnown: false },
  child: { name: 'Mira', relation: 'child', born: '2020-08-21T15:10', timeKnown: true },
  elder: { name: 'Kamala', relation: 'parent', born: '1951-02-09T21:30', timeKnown: true },
};

function linesOf(outlook: ComposedOutlook): string[] {
  const { date, headline, notes, spheres, mindQuestions, mindAnswers, theme, yogas, transits } = outlook;
  const names = NAMES[outlook.language];
  return [
    `# ${date}: ${headline}`,
    ...notes,
    ...spheres.flatMap(({ key, colour, prevColour, reason, actions, evidence, question }) => [
      `\n## ${names.spheres[key]}: ${names.conditions[prevColour]} → ${names.conditions[colour]}`,
      reason,
      ...actions.map((action) => `- ${action}`),
      ...evidence.map(({ text }) => `> ${text}`),
      `? ${question}`,
    ]),
    ...mindAnswers.flatMap(({ text, evidence, followUps }, place) => [
      `\n## ${mindQuestions[place]}`,
      text,
      ...evidence.map((line) => `> ${line.text}`),
      ...followUps.map((followUp) => `? ${followUp}`),
    ]),
    `\n## ${theme.title} (${theme.from} – ${theme.to})`,
    `${theme.text}\n`,
    ...yogas.map(({ name, description, awake }) => `${awake ? '●' : '○'} ${name}: ${description}`),
    '',
    ...transits.map(({ planet, sign, note }) => `${names.planets[planet]}, ${names.signs[sign]}. ${note}`),
    '',
  ];
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    person: { type: 'string', default: 'adult' },
    days: { type: 'string', default: '1' },
    date: { type: 'string', default: dateInZone(Date.now(), ZONE) },
  },
});
const language = languageSchema.parse(positionals[0] ?? 'en');
const firstDate = dateSchema.parse(values.date);
const person = PEOPLE[values.person];
if (!person) throw new Error(`--person must be one of: ${Object.keys(PEOPLE).join(', ')}`);

const { name, relation, born, timeKnown } = person;
const forecast = forecastFor(
  castChart({ ...CHENNAI, instant: Date.parse(`${born}+05:30`), timeKnown }),
  ZONE,
);
for (let offset = 0; offset < Number(values.days); offset++) {
  const date = addDays(firstDate, offset);
  const subject = { name, relation, age: ageOn(born.slice(0, 10), date) };
  console.log(linesOf(composeOutlook({ forecast, date, subject, language })).join('\n'));
}
