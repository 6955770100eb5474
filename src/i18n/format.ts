import type { TFunction } from 'i18next';

import type { LocalDate } from '@/domain/calendar';
import type { MetricUnit } from '@/domain/drill';
import type { Language } from '@/domain/records';
import { convertToPercent } from '@/domain/scoring';

const LOCALES: Record<Language, string> = { en: 'en-US', zh: 'zh-CN' };

const DATE_STYLES = {
  /** Sunday, January 10 */
  weekday: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 10 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 10, 2027 */
  full: { year: 'numeric', month: 'short', day: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl.DateTimeFormat costs milliseconds on Hermes.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: LocalDate, language: Language, style: keyof typeof DATE_STYLES) {
  const key = `${language}:${style}`;
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormats.set(key, format);
  return format.format(Date.parse(date));
}

/** Formats an integer with thousands separators, which both languages write as commas. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats a duration as `m:ss`. */
export function formatClock(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

const METRIC_DECIMALS: Record<MetricUnit, number> = {
  count: 0,
  mean: 1,
  seconds: 2,
  milliseconds: 0,
  share: 3,
};

/** Rounds a metric to the precision at which it is displayed. */
export function roundMetric(value: number, unit: MetricUnit): number {
  return Number(value.toFixed(METRIC_DECIMALS[unit]));
}

export function formatMetric(t: TFunction, value: number, unit: MetricUnit): string {
  const rounded = roundMetric(value, unit);
  if (unit === 'share') return `${Number((rounded * 100).toFixed(1))}%`;
  if (unit === 'seconds') return t('common.seconds', { value: rounded });
  if (unit === 'milliseconds') return t('common.milliseconds', { value: rounded });
  return String(rounded);
}

export function formatAccuracy(accuracy: number): string {
  return `${convertToPercent(accuracy)}%`;
}
