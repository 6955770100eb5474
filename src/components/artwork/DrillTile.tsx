import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { getDrill } from '@/content/drills';
import type { DrillId } from '@/domain/drill';

import { usePalette } from '../theme';
import { DrillGlyph, GLYPH_SIZE } from './DrillGlyph';

export const DrillTile = memo(function DrillTile({
  drillId,
  size = 52,
}: {
  drillId: DrillId;
  size?: number;
}) {
  const { color, tint } = usePalette().tones[getDrill(drillId).pillar];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${GLYPH_SIZE} ${GLYPH_SIZE}`}>
        <Rect width={GLYPH_SIZE} height={GLYPH_SIZE} rx={13} fill={tint} />
        <DrillGlyph drillId={drillId} color={color} />
      </Svg>
    </View>
  );
});
