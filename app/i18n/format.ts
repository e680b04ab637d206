import { LANGUAGE_DETAILS, type Instant, type Language, type LocalDate, type Span } from '@astro/contract';

const DATE_STYLES = {
  /** 17 May 1990 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** 6 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 6 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Wednesday 6 January */
  day: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed */
  weekday: { weekday: 'short' },
  /** W */
  initial: { weekday: 'narrow' },
  /** Jan 2027 */
  month: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface Format {
  date(date: LocalDate, style?: DateStyle): string;
  span(span: Span, style?: DateStyle): string;
  /** The day of an instant, on the device's clock. */
  dayOf(instant: Instant | string, style?: DateStyle): string;
  /** The time of an instant, on the device's clock. */
  timeOf(instant: Instant | string): string;
  /** `HH:MM`, as this language shows a time of day. */
  clock(time: string): string;
  number(value: number): string;
}

const TIME_STYLE: Intl.DateTimeFormatOptions = { hour: '2-digit', minute: '2-digit' };

export function formatFor(language: Language): Format {
  const { locale } = LANGUAGE_DETAILS[language];
  // A formatter is slow to make. Those in UTC can be kept; the device's zone may change.
  const kept = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const inUtc = (options: Intl.DateTimeFormatOptions, instant: Instant): string => {
    const formatter = kept.get(options) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    kept.set(options, formatter);
    return formatter.format(instant);
  };
  const onDevice = (options: Intl.DateTimeFormatOptions, instant: Instant | string): string => {
    const moment = new Date(instant);
    return inUtc(options, moment.getTime() - moment.getTimezoneOffset() * 60_000);
  };
  const date: Format['date'] = (day, style = 'medium') => inUtc(DATE_STYLES[style], Date.parse(day));

  return {
    date,
    span: ({ from, to }, style) =>
      from === to ? date(from, style) : `${date(from, style)} – ${date(to, style)}`,
    dayOf: (instant, style = 'medium') => onDevice(DATE_STYLES[style], instant),
    timeOf: (instant) => onDevice(TIME_STYLE, instant),
    clock: (time) => inUtc(TIME_STYLE, Date.parse(`1970-01-01T${time}:00Z`)),
    number: (value) => value.toLocaleString(locale, { maximumFractionDigits: 2 }),
  };
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** 12°05′. Minutes are cut, not rounded, so that no planet shows at 30°. */
export function formatDegree(degree: number): string {
  const minutes = Math.floor(degree * 60);
  return `${Math.floor(minutes / 60)}°${twoDigits(minutes % 60)}′`;
}

/** UTC+05:30, with the seconds that old clocks had. */
export function formatOffset(offsetSeconds: number): string {
  const total = Math.abs(offsetSeconds);
  const parts = [Math.floor(total / 3600), Math.floor(total / 60) % 60, ...(total % 60 ? [total % 60] : [])];
  return `UTC${offsetSeconds < 0 ? '−' : '+'}${parts.map(twoDigits).join(':')}`;
}
