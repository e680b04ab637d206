import { addDays, dateOfDay, DAY_MS, type LocalDate, type Span } from '@astro/contract';
import type { Role } from './lexicon';
import { has, seek, type Step, type Token } from './tokens';

const dateOf = (year: number, month: number, day: number): LocalDate =>
  dateOfDay(Date.UTC(year, month - 1, day) / DAY_MS);

const days = (from: LocalDate, count = 1): Span => ({ from, to: addDays(from, count - 1) });
const monthOf = (year: number, month: number): Span => ({
  from: dateOf(year, month, 1),
  to: dateOf(year, month + 1, 0),
});
const yearOf = (year: number): Span => ({ from: dateOf(year, 1, 1), to: dateOf(year, 12, 31) });

function relativeSpans(token: Token, today: LocalDate): Span[] {
  const [year = 0, month = 0] = today.split('-').map(Number);
  const sinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const readings: Partial<Record<Role, () => Span>> = {
    yesterday: () => days(addDays(today, -1)),
    tomorrow: () => days(addDays(today, 1)),
    weekday: () => days(addDays(today, ((token.value ?? 1) + 6 - sinceMonday) % 7)),
    // A week is the calendar's to some and the next seven days to others.
    thisWeek: () => days(addDays(today, -sinceMonday), sinceMonday + 7),
    nextWeek: () => days(addDays(today, 7 - sinceMonday), sinceMonday + 7),
    thisMonth: () => monthOf(year, month),
    nextMonth: () => monthOf(year, month + 1),
    thisYear: () => yearOf(year),
    nextYear: () => yearOf(year + 1),
  };
  return token.roles.flatMap((role) => readings[role]?.() ?? []);
}

interface Written {
  first: number;
  last: number;
  year?: number;
  month?: number;
  day?: number;
}

const isYear = (value = 0): boolean => value >= 1900 && value <= 2100;
const BEFORE_DATE: Role[] = ['in', 'since', 'until'];

/** The date whose month, or whose year if it names no month, is the token at `at`. */
function writtenAt(tokens: Token[], at: number, side: Step): Written | undefined {
  const numberAt = (index: number): number =>
    has(tokens[index], 'number') ? (tokens[index]?.value ?? 0) : 0;
  const isDay = (index: number): boolean =>
    numberAt(index) >= 1 && numberAt(index) <= 31 && !has(tokens[index + 1], 'house');
  const beside = (from: number, step: Step, ...over: Role[]): number =>
    seek(tokens, from, step, ['number'], ['filler', ...over]);

  if (has(tokens[at], 'month')) {
    const day = [beside(at, -1), beside(at, 1)].find(isDay);
    const ends = [at, day ?? at];
    const year = [beside(Math.max(...ends), 1, 'comma'), beside(Math.min(...ends), -1)].find((index) =>
      isYear(numberAt(index)),
    );
    // Alone, "may" is a verb and the French "mars" a planet.
    if (day === undefined && year === undefined && !has(tokens[at + side], ...BEFORE_DATE)) return undefined;
    return {
      first: Math.min(...ends, year ?? at),
      last: Math.max(...ends, year ?? at),
      month: tokens[at]?.value,
      day: day === undefined ? undefined : numberAt(day),
      year: year === undefined ? undefined : numberAt(year),
    };
  }
  const year = numberAt(at);
  if (!isYear(year) || seek(tokens, at, 1, ['month'], ['filler']) >= 0) return undefined;
  if (isDay(at + 1) && isDay(at + 2)) {
    return { first: at, last: at + 2, year, month: numberAt(at + 1), day: numberAt(at + 2) };
  }
  if (isDay(at - 1) && isDay(at - 2)) {
    return { first: at - 2, last: at, year, month: numberAt(at - 1), day: numberAt(at - 2) };
  }
  return { first: at, last: at, year };
}

/** Without a year a date is the coming one, or this year's; something that began may have begun last year. */
function spansOf({ year, month, day }: Written, today: LocalDate, mayBePast: boolean): Span[] {
  const spanIn = (inYear: number): Span =>
    month === undefined ? yearOf(inYear) : day ? days(dateOf(inYear, month, day)) : monthOf(inYear, month);
  if (year) return [spanIn(year)];
  const thisYear = Number(today.slice(0, 4));
  if (spanIn(thisYear).to < today) return [spanIn(thisYear), spanIn(thisYear + 1)];
  return mayBePast ? [spanIn(thisYear), spanIn(thisYear - 1)] : [spanIn(thisYear)];
}

/** Replaces each date, with its "since" or "until", by one token. `side` is where such a word stands. */
export function joinDates(words: Token[], today: LocalDate, side: Step): Token[] {
  const tokens = [...words];
  const tellsOfMove = tokens.some((token) => has(token, 'enters', 'leaves'));
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at] as Token;
    const written = writtenAt(tokens, at, side);
    const relative = relativeSpans(token, today);
    if (!written && !relative.length) continue;

    let { first, last } = written ?? { first: at, last: at };
    const marker = seek(tokens, side < 0 ? first : last, side, BEFORE_DATE, ['filler']);
    const bound = (['until', 'since'] as const).find((role) => has(tokens[marker], role));
    if (marker >= 0) [first, last] = [Math.min(first, marker), Math.max(last, marker)];
    const spans = written ? spansOf(written, today, tellsOfMove || bound === 'since') : relative;
    const dates: Token[] = [{ roles: ['date'], spans, bound }];

    // In "3 to 20 March" the first day borrows its month.
    const opening = seek(tokens, first, -1, ['number'], ['aside', 'and', 'since']);
    const openingDay = tokens[opening]?.value ?? Infinity;
    if (written?.day && openingDay < written.day && !has(tokens[opening - 1], 'house')) {
      first = has(tokens[opening - 1], 'since') ? opening - 1 : opening;
      dates.unshift({ roles: ['date'], spans: spansOf({ ...written, day: openingDay }, today, false) });
    }
    tokens.splice(first, last - first + 1, ...dates);
    at = first + dates.length - 1;
  }
  // What joins the ends of a range starts no clause.
  return tokens.filter(
    (token, at) =>
      !(has(token, 'and', 'aside') && has(tokens[at - 1], 'date') && has(tokens[at + 1], 'date')),
  );
}
