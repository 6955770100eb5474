import type { IconName } from '@/components/Icon';
import type { ToneName } from '@/components/theme';
import type { Trend } from '@/domain/trend';

/** A lower result is neutral, never red. */
export const TREND_STYLES: Record<Trend['status'], { icon: IconName; tone: ToneName }> = {
  findingLevel: { icon: 'compass-outline', tone: 'brand' },
  tooFewSessions: { icon: 'hourglass-outline', tone: 'brand' },
  improving: { icon: 'trending-up', tone: 'positive' },
  lower: { icon: 'trending-down', tone: 'neutral' },
  noChange: { icon: 'swap-horizontal', tone: 'brand' },
};
