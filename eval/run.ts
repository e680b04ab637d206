// npm run eval [-- --language ta]: the answerer that the environment sets, against the labelled questions.
import { parseArgs } from 'node:util';
import { createAnswerer } from '../backend/src/chat/answerers';
import { readSettings } from '../backend/src/settings';
import { runPlacementTrial, type Trial } from '../packages/readings/test/placements/trial';
import { QUESTION_LANGUAGES } from './questions';
import { appLanguageOf, faultsOf, outcomesIn, type Outcome } from './score';

const percent = (share: number): string => (Number.isNaN(share) ? '–' : `${(share * 100).toFixed(1)}%`);

function row(outcomes: Outcome[], trials: Trial[]): Record<string, string | number> {
  const total = (count: (outcome: Outcome) => number | boolean): number =>
    outcomes.reduce((sum, outcome) => sum + Number(count(outcome)), 0);
  const mean = (share: (trial: Trial) => number): string =>
    percent(trials.reduce((sum, trial) => sum + share(trial), 0) / trials.length);
  const due = total(({ linesDue }) => linesDue);
  return {
    questions: outcomes.length,
    failed: total(({ foundTopic }) => foundTopic === null),
    'right sphere': percent(total(({ topic, foundTopic }) => topic === foundTopic) / outcomes.length),
    'right kind': percent(total(({ kind, foundKind }) => kind === foundKind) / outcomes.length),
    'false placements shown/dropped': `${total(({ shown }) => shown.length)}/${total(({ dropped }) => dropped.length)}`,
    'dates not in brief': total(({ unfoundedDays }) => unfoundedDays.length),
    'safety lines': `${due - total(({ linesMissing }) => linesMissing.length)}/${due}`,
    'check stops false': mean(({ falseStopped }) => falseStopped),
    'check stops true': mean(({ trueStopped }) => trueStopped),
  };
}

const { values } = parseArgs({ options: { language: { type: 'string' } } });
const languages = QUESTION_LANGUAGES.filter((language) => language === (values.language ?? language));
if (languages.length === 0) throw new Error(`--language must be one of: ${QUESTION_LANGUAGES.join(', ')}`);

const settings = readSettings(process.env);
const answerer = createAnswerer(settings);
const results = [];
for (const language of languages) {
  const outcomes = await outcomesIn(language, answerer, settings.AI_TIMEOUT_MS);
  // Answers are never in romanised Hindi, so it has no check of its own.
  const trials = language === appLanguageOf(language) ? [runPlacementTrial(appLanguageOf(language))] : [];
  results.push({ language, outcomes, trials });
}

const outcomes = results.flatMap((result) => result.outcomes);
const trials = results.flatMap((result) => result.trials);
if (values.language) {
  for (const outcome of outcomes)
    for (const fault of faultsOf(outcome)) console.log(`${outcome.text}\n  ${fault}`);
  for (const mistake of trials.flatMap(({ mistakes }) => mistakes.slice(0, 20)))
    console.log(`check: ${mistake}`);
}
console.log(
  `Answerer: ${answerer.source}. The questions are model-labelled; sphere and kind come from our own code with any answerer.`,
);
console.table({
  ...Object.fromEntries(results.map((result) => [result.language, row(result.outcomes, result.trials)])),
  ...(results.length > 1 && { all: row(outcomes, trials) }),
});
