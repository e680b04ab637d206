// Prints whole outlooks as a user would read them, for checking a language's wording:
//   npx tsx packages/readings/scripts/printOutlook.ts ta --person child --days 7 --date 2027-01-06
import { parseArgs } from 'node:util';
import { addDays, dateInZone, dateSchema, languageSchema, NAMES } from '@astro/contract';
import { composeOutlook, type ComposedOutlook } from '../src';
import { personOn, ZONE } from './people';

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
for (let offset = 0; offset < Number(values.days); offset++) {
  const date = addDays(firstDate, offset);
  console.log(linesOf(composeOutlook({ ...personOn(values.person, date), date, language })).join('\n'));
}
