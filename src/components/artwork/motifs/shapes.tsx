import { Circle, Path, Rect } from 'react-native-svg';

import { MOTIF_COLORS } from '../../theme/articlePalette';

/** The side of the square that a motif is drawn in. */
export const MOTIF_SIZE = 96;

interface PaintProps {
  /** `accent` marks the subject of a motif, and `faint` its context. */
  paint?: keyof typeof PAINTS;
}

const PAINTS = {
  base: { color: MOTIF_COLORS.base, opacity: 1 },
  faint: { color: MOTIF_COLORS.base, opacity: 0.36 },
  accent: { color: MOTIF_COLORS.accent, opacity: 1 },
};

function getFill(paint: PaintProps['paint'] = 'base') {
  return { fill: PAINTS[paint].color, fillOpacity: PAINTS[paint].opacity };
}

export function Dot({ x, y, r, paint }: PaintProps & { x: number; y: number; r: number }) {
  return <Circle cx={x} cy={y} r={r} {...getFill(paint)} />;
}

interface BoxProps extends PaintProps {
  x: number;
  y: number;
  width: number;
  height?: number;
}

export function Box({ x, y, width, height = width, paint }: BoxProps) {
  const radius = Math.min(width, height) * 0.28;
  return <Rect x={x} y={y} width={width} height={height} rx={radius} {...getFill(paint)} />;
}

export function Shape({ d, paint }: PaintProps & { d: string }) {
  return <Path d={d} {...getFill(paint)} />;
}

interface StrokeProps extends PaintProps {
  d: string;
  width?: number;
  isDotted?: boolean;
}

export function Stroke({ d, width = 3, isDotted, paint = 'base' }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={PAINTS[paint].color}
      strokeOpacity={PAINTS[paint].opacity}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={isDotted ? [0.1, width * 2] : undefined}
    />
  );
}
