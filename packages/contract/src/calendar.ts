import { remembering } from './remember';

/** A calendar date, `YYYY-MM-DD`. Such strings sort in date order. */
export type LocalDate = string;

/** Milliseconds since 1970-01-01 UTC. */
export type Instant = number;

/** A run of days, both ends included. */
export interface Span {
  from: LocalDate;
  to: LocalDate;
}

export const DAY_MS = 86_400_000;

/** Days since 1970-01-01. */
export function dayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export const dateOfDay = remembering((day: number): LocalDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10),
);

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDay(dayNumber(date) + days);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumber(to) - dayNumber(from);
}

export function datesIn({ from, to }: Span): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));
}

/** The days that two spans share, which the caller knows to overlap. */
export function overlapOf(a: Span, b: Span): Span {
  return { from: a.from > b.from ? a.from : b.from, to: a.to < b.to ? a.to : b.to };
}

/** Completed years. */
export function ageOn(birthDate: LocalDate, date: LocalDate): number {
  const years = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return date.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

/** The date on a clock that is `offsetSeconds` east of UTC. */
export function dateAtOffset(instant: Instant, offsetSeconds: number): LocalDate {
  return dateOfDay(Math.floor((instant + offsetSeconds * 1000) / DAY_MS));
}
