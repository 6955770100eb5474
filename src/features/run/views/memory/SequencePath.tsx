import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { RUN_COLORS } from '@/components/theme';
import { getItem } from '@/domain/arrays';

export interface Point {
  x: number;
  y: number;
}

interface SequencePathProps {
  width: number;
  height: number;
  points: readonly Point[];
}

/** Joins `points` in order, with an arrowhead in the middle of each segment. */
export function SequencePath({ width, height, points }: SequencePathProps) {
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={RUN_COLORS.memory} strokeLinecap="round" strokeLinejoin="round">
        {points.slice(1).map((end, index) => {
          const start = getItem(points, index);
          const angleDeg = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
          const middle = `${(start.x + end.x) / 2} ${(start.y + end.y) / 2}`;
          return (
            <G key={index}>
              <Path d={`M${start.x} ${start.y}L${end.x} ${end.y}`} strokeWidth={2} opacity={0.45} />
              <Path
                d="M-3 -6L4 0L-3 6"
                strokeWidth={2.5}
                transform={`translate(${middle}) rotate(${angleDeg})`}
              />
            </G>
          );
        })}
      </G>
    </Svg>
  );
}
