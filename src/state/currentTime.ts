import { formatTimestamp, type Timestamp } from '@/domain/timestamp';
import type { ClockService } from '@/services/clock';

export function getCurrentTimestamp(clock: ClockService): Timestamp {
  return formatTimestamp(clock.getEpochMs(), clock.getTimeZone());
}
