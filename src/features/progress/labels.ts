import type { TFunction } from 'i18next';

import type { Language } from '@/domain/records';
import { getLocalDate, getLocalTime, type Timestamp } from '@/domain/timestamp';
import { formatCount, formatDate } from '@/i18n/format';

/** Rounds down, so that a displayed goal is always a met goal. */
export function formatMinutes(t: TFunction, minutes: number): string {
  return t('common.minutes', { value: formatCount(Math.floor(minutes)) });
}

export function formatDateTime(t: TFunction, timestamp: Timestamp, language: Language): string {
  const date = formatDate(getLocalDate(timestamp), language, 'short');
  return t('progress.dateTime', { date, time: getLocalTime(timestamp) });
}
