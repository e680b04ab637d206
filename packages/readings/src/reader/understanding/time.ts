import { addDays, dateOfDay, DAY_MS, foldDigits, type LocalDate, type Span } from '@astro/contract';
import type { CountedTime, NamedTime } from '../lexicons/shape';
import type { TimeMeant } from '../types';
import { hitsOf, type Scan } from './scan';

export const NO_TIME: TimeMeant = { span: null, ambiguousDate: false, impossibleDate: false };

const LARGEST_COUNT = 999;
const FIGURES = /(?<![\d./-])(\d{1,4})([./-])(\d{1,2})(?:\2(\d{4}|\d{1,2}))?(?![./-]?\d)(\.?)/;

const oneDay = (date: LocalDate): Span => ({ from: date, to: date });
const yearOf = (date: LocalDate): number => Number(date.slice(0, 4));
const monthOf = (date: LocalDate): number => Number(date.slice(5, 7));
/** Months and days past their end roll over. */
const dateAt = (year: number, month: number, day: number): LocalDate =>
  dateOfDay(Date.UTC(year, month - 1, day) / DAY_MS);
/** Monday is 0. */
const weekdayOf = (date: LocalDate): number => (new Date(date).getUTCDay() + 6) % 7;
const wholeMonth = (year: number, month: number): Span => ({
  from: dateAt(year, month, 1),
  to: dateAt(year, month + 1, 0),
});
const wholeYear = (year: number): Span => ({ from: dateAt(year, 1, 1), to: dateAt(year, 12, 31) });
const isYear = (number: number): boolean => number >= 1900 && number <= 2200;

export function namedSpan(name: NamedTime, today: LocalDate): Span {
  const [year, month] = [yearOf(today), monthOf(today)];
  const monday = addDays(today, -weekdayOf(today));
  const days = (from: number, to: number): Span => ({ from: addDays(monday, from), to: addDays(monday, to) });
  const spans: Record<NamedTime, Span> = {
    now: oneDay(today),
    today: oneDay(today),
    tomorrow: oneDay(addDays(today, 1)),
    dayAfterTomorrow: oneDay(addDays(today, 2)),
    yesterday: oneDay(addDays(today, -1)),
    weekend: days(5, 6),
    // On a Sunday, "this week" is the one about to begin.
    thisWeek: days(0, weekdayOf(today) === 6 ? 13 : 6),
    nextWeek: days(7, 13),
    lastWeek: days(-7, -1),
    thisMonth: wholeMonth(year, month),
    nextMonth: wholeMonth(year, month + 1),
    lastMonth: wholeMonth(year, month - 1),
    thisYear: wholeYear(year),
    nextYear: wholeYear(year + 1),
    lastYear: wholeYear(year - 1),
  };
  return fromToday(spans[name], today);
}

/** A span that has begun is read from today on. */
function fromToday(span: Span, today: LocalDate): Span {
  return span.from < today && today <= span.to ? { from: today, to: span.to } : span;
}

function countedSpan(name: CountedTime, count: number, today: LocalDate): Span {
  const [year, month, day] = [yearOf(today), monthOf(today), Number(today.slice(8))];
  const until = (to: LocalDate): Span => ({ from: today, to });
  const spans: Record<CountedTime, Span> = {
    inDays: oneDay(addDays(today, count)),
    inWeeks: { from: addDays(today, count * 7), to: addDays(today, count * 7 + 6) },
    inMonths: wholeMonth(year, month + count),
    inYears: wholeYear(year + count),
    nextDays: until(addDays(today, count)),
    nextWeeks: until(addDays(today, count * 7)),
    nextMonths: until(dateAt(year, month + count, day)),
    nextYears: until(dateAt(year + count, month, day)),
    dayOfMonth: oneDay(dateAt(year, count < day ? month + 1 : month, count)),
  };
  return spans[name];
}

/** Without a year, the next such date. */
function calendarDate(day: number, month: number, year: number | undefined, today: LocalDate): TimeMeant {
  const years = year ? [year] : [0, 1, 2, 3, 4].map((ahead) => yearOf(today) + ahead);
  const date = years
    .map((each) => dateAt(each, month, day))
    .find((each) => monthOf(each) === month && (year || each >= today));
  return { ...NO_TIME, span: date ? oneDay(date) : null, impossibleDate: !date };
}

/** 2027-03-14, 14/03/2027, 14.3. or 3/14. The day comes first where both orders are possible. */
function dateInFigures(text: string, today: LocalDate): TimeMeant | null {
  const [whole, one = '', mark, two = '', three, stop] = FIGURES.exec(foldDigits(text)) ?? [];
  // Without a year, 2.5 is an amount, 2-3 a range and 24/7 an idiom.
  if (!whole || (!three && (mark === '-' || (mark === '.' && !stop) || whole.startsWith('24/7'))))
    return null;
  const [first, second] = [Number(one), Number(two)];
  if (isYear(first)) return three ? calendarDate(Number(three), second, first, today) : null;
  const year = three ? Number(three.padStart(4, '20')) : undefined;
  if (first > 31 || second > 31 || (year !== undefined && !isYear(year))) return null;
  if (second > 12) return calendarDate(second, first, year, today);
  return { ...calendarDate(first, second, year, today), ambiguousDate: first <= 12 && first !== second };
}

/** The day that stands beside a month's name, past any joints such as "th of". */
function dayBeside(scan: Scan, edge: number, step: 1 | -1): number | null {
  const joints = new Set(hitsOf(scan, 'dateJoints').map(({ start }) => start));
  let at = edge + step;
  while (joints.has(at)) at += step;
  const word = scan.words[at];
  // "A" and "un" are numbers too, but not days.
  const day = /^[a-z]{1,3}$/.test(word ?? '') ? null : scan.numberOf(word);
  return day !== null && day >= 1 && day <= 31 ? day : null;
}

function spanInWords(scan: Scan, today: LocalDate, year: number | undefined): Span | null {
  const times = hitsOf(scan, 'time').sort((a, b) => b.weight - a.weight);
  const [weekday] = hitsOf(scan, 'weekdays');
  if (weekday) {
    const inNextWeek = times.some(({ key }) => key === 'nextWeek');
    const from = inNextWeek ? namedSpan('nextWeek', today).from : today;
    return oneDay(addDays(from, (Number(weekday.key) - weekdayOf(from) + 7) % 7));
  }
  const time = times.find(({ key, count }) => key !== 'now' && (count ?? 0) <= LARGEST_COUNT);
  if (time) {
    return time.count === null
      ? namedSpan(time.key as NamedTime, today)
      : countedSpan(time.key as CountedTime, time.count, today);
  }
  return year ? fromToday(wholeYear(year), today) : null;
}

/** The time that a question means. "Now" alone names none: it is the default, and may mean a season or a day. */
export function timeMeant(text: string, scan: Scan, today: LocalDate): TimeMeant {
  // Years long past are births and weddings, told as background.
  const year = scan.words.map(Number).find((number) => isYear(number) && number >= yearOf(today) - 1);
  const figures = dateInFigures(text, today);
  if (figures && (figures.span?.to ?? today) >= namedSpan('lastYear', today).from) return figures;

  const [named] = hitsOf(scan, 'months');
  const bygone = !year && scan.words.map(Number).some(isYear);
  if (!named || bygone) return { ...NO_TIME, span: spanInWords(scan, today, year) };
  const month = Number(named.key) + 1;
  const inYear =
    year ?? (hitsOf(scan, 'time').some(({ key }) => key === 'nextYear') ? yearOf(today) + 1 : undefined);
  const day = dayBeside(scan, named.start, -1) ?? dayBeside(scan, named.end, 1);
  if (day) return calendarDate(day, month, inYear, today);
  const span = wholeMonth(inYear ?? yearOf(today) + (month < monthOf(today) ? 1 : 0), month);
  return { ...NO_TIME, span: fromToday(span, today) };
}
