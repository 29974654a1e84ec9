import type { Discipline } from './disciplines';
import { DISCIPLINE_NAMES, INTL_TAGS, type Locale } from './locales';
import { endOf, type Instant, type Month, type TimeSpan } from './time';

/** Building an `Intl` formatter costs far more than using one, and a list formats hundreds of cards. */
function cached<Key extends string[], Formatter>(build: (...key: Key) => Formatter) {
  const built = new Map<string, Formatter>();
  return (...key: Key) => {
    const name = key.join(' ');
    const formatter = built.get(name) ?? build(...key);
    built.set(name, formatter);
    return formatter;
  };
}

const numberStyle = (options: Intl.NumberFormatOptions) =>
  cached((locale: Locale) => new Intl.NumberFormat(INTL_TAGS[locale], options));

const dateStyle = (options: Intl.DateTimeFormatOptions) =>
  cached(
    (locale: Locale, timeZone: string) =>
      new Intl.DateTimeFormat(INTL_TAGS[locale], { ...options, timeZone }),
  );

const euros = { style: 'currency', currency: 'EUR' } as const;
const wholeEuros = numberStyle({ ...euros, minimumFractionDigits: 0, maximumFractionDigits: 0 });
const eurosAndCents = numberStyle(euros);
const oneDecimal = numberStyle({ maximumFractionDigits: 1 });
const clock = dateStyle({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

const DATE_STYLES = {
  short: dateStyle({ weekday: 'short', day: 'numeric', month: 'short' }),
  long: dateStyle({ weekday: 'long', day: 'numeric', month: 'long' }),
  withYear: dateStyle({ day: 'numeric', month: 'long', year: 'numeric' }),
};
type DateLength = keyof typeof DATE_STYLES;

export const payText = (cents: number, locale: Locale) =>
  (cents % 100 === 0 ? wholeEuros : eurosAndCents)(locale).format(cents / 100);

export const disciplinesText = (disciplines: readonly Discipline[], locale: Locale) =>
  disciplines.map((discipline) => DISCIPLINE_NAMES[locale][discipline]).join(', ');

export function distanceText(metres: number, locale: Locale): string {
  const kilometres = metres / 1000;
  return `${oneDecimal(locale).format(kilometres < 10 ? kilometres : Math.round(kilometres))}\u00a0km`;
}

export const clockText = (instant: Instant, timeZone: string, locale: Locale) =>
  clock(locale, timeZone).format(new Date(instant));

export const hoursText = (span: TimeSpan & { timeZone: string }, locale: Locale) =>
  `${clockText(span.startsAt, span.timeZone, locale)}–${clockText(endOf(span), span.timeZone, locale)}`;

export function dateText(instant: Instant, timeZone: string, locale: Locale, length: DateLength) {
  const text = DATE_STYLES[length](locale, timeZone).format(new Date(instant));
  // French writes the first of a month as an ordinal, which `Intl` does not.
  return locale === 'fr' ? text.replace(/\b1(?=\s)/, '1er') : text;
}

/** A calendar day belongs to no zone, so it reads the same on every phone. */
export const dayText = (day: string, locale: Locale, length: DateLength) =>
  dateText(`${day}T12:00:00Z`, 'UTC', locale, length);

const monthAndYear = dateStyle({ month: 'long', year: 'numeric' });

export const monthText = (month: Month, locale: Locale) =>
  monthAndYear(locale, 'UTC').format(new Date(`${month}-15T12:00:00Z`));
