import Svg, { Path } from 'react-native-svg';

import { createRange } from '@/domain/arrays';
import type { Glyph } from '@/domain/drills/sustained/glyphPage';

const DOT_PITCH = 7.5;

/** A bowl and a stem in a 48 × 48 box. The letters are exact mirror images, unlike a font's. */
const LETTER_PATHS: Record<Glyph['letter'], string> = {
  b: 'M17 17v24m0-7a7 7 0 0 1 14 0a7 7 0 0 1-14 0',
  d: 'M31 17v24m0-7a7 7 0 0 1-14 0a7 7 0 0 1 14 0',
  p: 'M17 41v-24m0 7a7 7 0 0 1 14 0a7 7 0 0 1-14 0',
  q: 'M31 41v-24m0 7a7 7 0 0 1-14 0a7 7 0 0 1 14 0',
};

function createDotsPath(dotCount: number): string {
  const firstX = 24 - ((dotCount - 1) * DOT_PITCH) / 2;
  return createRange(dotCount)
    .map((index) => `M${firstX + index * DOT_PITCH} 6a2.3 2.3 0 0 1 0 4.6a2.3 2.3 0 0 1 0-4.6`)
    .join('');
}

interface GlyphPictureProps {
  glyph: Glyph;
  size: number;
  color: string;
  isStruckOut?: boolean;
}

export function GlyphPicture({ glyph, size, color, isStruckOut }: GlyphPictureProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path
        d={LETTER_PATHS[glyph.letter] + (isStruckOut ? 'M9 40L39 17' : '')}
        fill="none"
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d={createDotsPath(glyph.dotCount)} fill={color} />
    </Svg>
  );
}
