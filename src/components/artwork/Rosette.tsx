import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { createRange } from '@/domain/arrays';

import type { MedalColors } from '../theme/medalPalette';

/** The disc fills a square of this side, and the ribbons extend below it. */
export const ROSETTE_SIZE = 100;
const ROSETTE_HEIGHT = 112;
const CENTER = ROSETTE_SIZE / 2;
const SCALLOP_COUNT = 16;
const SCALLOP_BASE_RADIUS = 44;
const RIBBONS_PATH = 'M29 74L17 104l13-2 8 10 12-28ZM71 74l12 30-13-2-8 10-12-28Z';

const SCALLOP_POINTS = createRange(SCALLOP_COUNT + 1).map((index) => {
  const angle = (2 * Math.PI * (index + 0.5)) / SCALLOP_COUNT;
  return [Math.cos(angle), Math.sin(angle)]
    .map((component) => (CENTER + SCALLOP_BASE_RADIUS * component).toFixed(2))
    .join(' ');
});
const RIM_PATH = `M${SCALLOP_POINTS.join('A9.6 9.6 0 0 1 ')}Z`;

interface RosetteProps {
  colors: MedalColors;
  width: number;
  /** SVG elements drawn on the face. */
  children?: ReactNode;
}

export function Rosette({ colors, width, children }: RosetteProps) {
  const gradientId = useId();
  const center = { cx: CENTER, cy: CENTER };
  return (
    <Svg
      width={width}
      height={(width * ROSETTE_HEIGHT) / ROSETTE_SIZE}
      viewBox={`0 0 ${ROSETTE_SIZE} ${ROSETTE_HEIGHT}`}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor={colors.face[0]} />
          <Stop offset={1} stopColor={colors.face[1]} />
        </LinearGradient>
      </Defs>
      <Path d={RIBBONS_PATH} fill={colors.ribbon} />
      <Path d={RIM_PATH} fill={colors.rim} />
      <Circle {...center} r={39} fill={`url(#${gradientId})`} />
      <Circle {...center} r={34.5} fill="none" stroke={colors.emblem} strokeOpacity={0.35} />
      {children}
    </Svg>
  );
}
