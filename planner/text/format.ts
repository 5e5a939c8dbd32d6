import { daysBetween, type IsoDate, MINUTE, type Moment, utcMidnight } from '../day/day';

export type Locale = { tag: string; uses24Hours: boolean | null; firstWeekday: number };

const formats = new Map<string, Intl.DateTimeFormat>();

// Building a format costs far more than using one.
function format(locale: Locale, instant: number, options: Intl.DateTimeFormatOptions): string {
  const key = locale.tag + JSON.stringify(options);
  const cached = formats.get(key) ?? new Intl.DateTimeFormat(locale.tag, options);
  formats.set(key, cached);
  return cached.format(instant);
}

const DATE_STYLES = {
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayName: { weekday: 'long' },
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

function formatDay(locale: Locale, date: IsoDate, options: Intl.DateTimeFormatOptions): string {
  return format(locale, utcMidnight(date).getTime(), { ...options, timeZone: 'UTC' });
}

const YEAR = { year: 'numeric' } as const;

/** A month comes with its year only when that is not the current one, in the locale's calendar. */
export function formatDate(
  locale: Locale,
  date: IsoDate,
  style: DateStyle,
  today: IsoDate,
): string {
  const options = DATE_STYLES[style];
  const withYear =
    'month' in options && formatDay(locale, date, YEAR) !== formatDay(locale, today, YEAR);
  return formatDay(locale, date, { ...options, ...(withYear && YEAR) });
}

export function formatYear(locale: Locale, date: IsoDate): string {
  return formatDay(locale, date, YEAR);
}

/** Such as "March 2027". */
export function formatMonth(locale: Locale, date: IsoDate): string {
  return formatDay(locale, date, { month: 'long', ...YEAR });
}

/** Such as "Mar". */
export function formatMonthName(locale: Locale, date: IsoDate): string {
  return formatDay(locale, date, { month: 'short' });
}

export function formatDateSpan(
  locale: Locale,
  first: IsoDate,
  last: IsoDate,
  today: IsoDate,
): string {
  return [first, last].map((date) => formatDate(locale, date, 'short', today)).join(' – ');
}

export function formatTime(locale: Locale, { now, zone }: Moment): string {
  return format(locale, now, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: zone,
    ...(locale.uses24Hours !== null && { hourCycle: locale.uses24Hours ? 'h23' : 'h12' }),
  });
}

export function formatHour(locale: Locale, hour: number): string {
  return formatTime(locale, { now: hour * 60 * MINUTE, zone: 'UTC' });
}

/** Such as "2 h 45 min". */
export function formatDuration(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours > 0 && `${hours} h`, rest > 0 && `${rest} min`].filter(Boolean).join(' ');
}

export function formatDue(locale: Locale, due: IsoDate, today: IsoDate): string {
  const nearby = ['Was due yesterday', 'Due today', 'Due tomorrow'][daysBetween(today, due) + 1];
  return nearby ?? `${due < today ? 'Was due' : 'Due'} ${formatDate(locale, due, 'short', today)}`;
}

/** Counts sit inside English sentences, so they are grouped the English way. */
export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

export function counted(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
