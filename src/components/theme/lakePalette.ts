import type { TimeSlot } from '@/domain/timeSlot';

export interface LakePalette {
  /** Zenith, middle and horizon. */
  sky: readonly [string, string, string];
  hills: string;
  water: string;
  sun: string;
}

export const LAKE_PALETTES: Record<TimeSlot, LakePalette> = {
  morning: {
    sky: ['#4356B0', '#6A68B8', '#F5C9A8'],
    hills: '#5563A8',
    water: '#33488F',
    sun: '#FFF1CF',
  },
  midday: {
    sky: ['#24569F', '#336FB8', '#BFE3F2'],
    hills: '#3F7CA8',
    water: '#1F5588',
    sun: '#FFFBE6',
  },
  dusk: {
    sky: ['#3A3478', '#84497F', '#F4A77C'],
    hills: '#5B3F78',
    water: '#32295F',
    sun: '#FFD9A0',
  },
  night: {
    sky: ['#1C2152', '#2A3272', '#46529A'],
    hills: '#2A3274',
    water: '#191E4A',
    sun: '#E6E9FF',
  },
};

/** Marks drawn over the lake in every slot. */
export const LAKE_OVERLAY_COLORS = {
  text: '#FFFFFF',
  track: 'rgba(255, 255, 255, 0.25)',
  outline: 'rgba(255, 255, 255, 0.6)',
  streak: '#FFD79A',
} as const;
