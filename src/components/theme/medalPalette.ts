import type { Pillar } from '@/domain/drill';
import type { MedalRuleType } from '@/domain/medals';

import type { Palette } from './palette';

export interface MedalColors {
  rim: string;
  ribbon: string;
  /** The gradient of the face, from top left to bottom right. */
  face: readonly [string, string];
  /** Has a contrast of at least 4.5:1 on the midpoint of `face`. */
  emblem: string;
}

/** A drill's medal takes the colours of its pillar, and any other those of its rule type. */
export type MedalColorName = Exclude<MedalRuleType, 'metric'> | Pillar;

/** Earned medals have the same colours in both themes. */
export const MEDAL_COLORS: Record<MedalColorName, MedalColors> = {
  streak: { rim: '#DD9238', ribbon: '#BC6F22', face: ['#FCDFA6', '#EBAA52'], emblem: '#66380A' },
  sessions: { rim: '#7C88E0', ribbon: '#4F5BB8', face: ['#737FDB', '#434EA8'], emblem: '#FFFFFF' },
  minutesTotal: {
    rim: '#58AE86',
    ribbon: '#2B7D5B',
    face: ['#3F9A70', '#1C6549'],
    emblem: '#FFFFFF',
  },
  pillarAll: { rim: '#DA7FA5', ribbon: '#AD4876', face: ['#CE6592', '#963664'], emblem: '#FFFFFF' },
  sustained: { rim: '#6C9AE3', ribbon: '#3B63B0', face: ['#5A89D8', '#2F559E'], emblem: '#FFFFFF' },
  inhibition: {
    rim: '#E58C6E',
    ribbon: '#B5543A',
    face: ['#D6724F', '#9E412A'],
    emblem: '#FFFFFF',
  },
  memory: { rim: '#A687E0', ribbon: '#7250B3', face: ['#9774D6', '#6141A1'], emblem: '#FFFFFF' },
  recovery: { rim: '#55B3AC', ribbon: '#257E7A', face: ['#379993', '#186360'], emblem: '#FFFFFF' },
};

export function getLockedMedalColors({ page, inset, secondaryText }: Palette): MedalColors {
  return { rim: inset, ribbon: inset, face: [page, inset], emblem: secondaryText };
}
