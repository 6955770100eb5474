import type { Pillar } from '@/domain/drill';

export type ToneName = 'brand' | 'positive' | 'caution' | 'destructive' | 'neutral' | Pillar;

/** `color` has a contrast of at least 4.5:1 on its `tint`, on a card and on the page. */
export interface Tone {
  color: string;
  tint: string;
}

export interface Palette {
  page: string;
  card: string;
  inset: string;
  text: string;
  secondaryText: string;
  /** Text on a surface filled with a tone's `color`. */
  inverseText: string;
  cardShadow: string;
  tones: Record<ToneName, Tone>;
}

export const LIGHT_PALETTE: Palette = {
  page: '#F6F5F1',
  card: '#FFFFFF',
  inset: '#EDECE6',
  text: '#1F2437',
  secondaryText: '#62677D',
  inverseText: '#FFFFFF',
  cardShadow: '0 4px 14px rgba(31, 36, 55, 0.06)',
  tones: {
    brand: { color: '#4F5BB8', tint: '#E6E8F8' },
    positive: { color: '#1F7354', tint: '#DFF1E8' },
    caution: { color: '#8A5410', tint: '#FBEFD9' },
    destructive: { color: '#B3382C', tint: '#FBE4E1' },
    neutral: { color: '#62677D', tint: '#EDECE6' },
    sustained: { color: '#3B63B0', tint: '#E1EAFA' },
    inhibition: { color: '#A8492F', tint: '#FBE7DF' },
    memory: { color: '#7250B3', tint: '#EDE5FA' },
    recovery: { color: '#1F7370', tint: '#DCF1EE' },
  },
};

export const DARK_PALETTE: Palette = {
  page: '#12152A',
  card: '#1D2139',
  inset: '#2A2F4C',
  text: '#ECEDF7',
  secondaryText: '#A3A8C4',
  inverseText: '#12152A',
  cardShadow: '0 4px 14px rgba(0, 0, 0, 0.16)',
  tones: {
    brand: { color: '#A3ACF7', tint: '#2C3160' },
    positive: { color: '#7AD6AC', tint: '#17382E' },
    caution: { color: '#F2C579', tint: '#3D3018' },
    destructive: { color: '#F59A90', tint: '#44232A' },
    neutral: { color: '#A3A8C4', tint: '#2A2F4C' },
    sustained: { color: '#8FB4F7', tint: '#22304F' },
    inhibition: { color: '#F2A48C', tint: '#432B2B' },
    memory: { color: '#C0A5F5', tint: '#322A52' },
    recovery: { color: '#7AD3CB', tint: '#1A3A3F' },
  },
};

/** The run screen and the worked examples are dark in both themes. */
export const RUN_COLORS = {
  gradient: ['#1B2040', '#0F1226'],
  surface: 'rgba(255, 255, 255, 0.07)',
  pressedSurface: 'rgba(255, 255, 255, 0.2)',
  border: 'rgba(255, 255, 255, 0.14)',
  text: DARK_PALETTE.text,
  secondaryText: DARK_PALETTE.secondaryText,
  inverseText: DARK_PALETTE.inverseText,
  correct: DARK_PALETTE.tones.positive.color,
  incorrect: DARK_PALETTE.tones.caution.color,
  sustained: DARK_PALETTE.tones.sustained.color,
  inhibition: DARK_PALETTE.tones.inhibition.color,
  memory: DARK_PALETTE.tones.memory.color,
  recovery: DARK_PALETTE.tones.recovery.color,
  /** Distinct from each other under the common colour-vision deficiencies. */
  inks: { red: '#F0483E', blue: '#3D8BFF', yellow: '#FFD60A', white: '#FFFFFF' },
  breathingOrb: ['#C4EFE8', '#4FB3AE'],
} as const;
