// Prints the built-in reader's answers to a thread of questions, for checking a language's wording:
//   npx tsx packages/readings/scripts/printAnswers.ts ta "first question" "follow-up" --person child --match
import { parseArgs } from 'node:util';
import { dateInZone, dateSchema, languageSchema, type HistoryMessage } from '@astro/contract';
import { readQuestion, wordsFor } from '../src';
import { partnersFor, personOn, ZONE } from './people';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    person: { type: 'string', default: 'adult' },
    date: { type: 'string', default: dateInZone(Date.now(), ZONE) },
    match: { type: 'boolean', default: false },
    // Each question opens a thread of its own.
    apart: { type: 'boolean', default: false },
  },
});
const [code, ...questions] = positionals;
const language = languageSchema.parse(code);
const today = dateSchema.parse(values.date);
const person = personOn(values.person, today);
const match = values.match ? partnersFor(person, wordsFor(language, today)) : undefined;

const history: HistoryMessage[] = [];
for (const question of questions) {
  const reading = readQuestion({ ...person, question, history, today, language, match });
  const lines = [
    `## ${question} (${reading.topic}, ${reading.kind})`,
    reading.text,
    ...reading.requiredLines,
    ...reading.evidence.map(({ text }) => `> ${text}`),
    ...reading.followUps.map((followUp) => `? ${followUp}`),
  ];
  console.log(`${lines.join('\n')}\n`);
  if (!values.apart)
    history.push({ role: 'user', text: question }, { role: 'assistant', text: reading.text });
}
