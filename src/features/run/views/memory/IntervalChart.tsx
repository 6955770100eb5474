import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { RADIUS, RUN_COLORS, SPACING } from '@/components/theme';
import {
  judgeIntervals,
  type JudgedInterval,
  type RhythmState,
} from '@/domain/drills/memory/rhythm';

import { RunText } from '../../parts/RunText';

/** The axis spans this many tolerances to each side; a larger error is drawn at its end. */
const AXIS_TOLERANCE_COUNT = 3;
const MARK_RADIUS = 3.5;

/** A disc is correct, a cross incorrect and a ring missing. `offset` is from the centre line. */
function IntervalMark({ outcome, offset }: { outcome: JudgedInterval['outcome']; offset: number }) {
  if (outcome === 'missing') {
    return <Circle r={MARK_RADIUS} fill="none" stroke={RUN_COLORS.secondaryText} />;
  }
  const color = outcome === 'correct' ? RUN_COLORS.correct : RUN_COLORS.incorrect;
  return (
    <G stroke={color} strokeWidth={2} strokeLinecap="round">
      <Path d={`M0 0V${offset}`} opacity={0.4} />
      {outcome === 'correct' ? (
        <Circle cy={offset} r={MARK_RADIUS - 1} fill={color} />
      ) : (
        <Path d={`M-3.5 ${offset - 3.5}l7 7m0-7l-7 7`} />
      )}
    </G>
  );
}

interface IntervalChartProps {
  state: RhythmState;
  width: number;
  height: number;
}

/** The round's intervals from left to right: short ones above the line, long ones below it. */
export function IntervalChart({ state, width, height }: IntervalChartProps) {
  const { t } = useTranslation();
  const { periodMs, tolerance } = state;
  const intervals = judgeIntervals(state);
  const pitch = (width - 2 * SPACING.sm) / intervals.length;
  const maxOffset = height / 2 - SPACING.sm;
  const toleranceOffset = maxOffset / AXIS_TOLERANCE_COUNT;

  function computeOffset(intervalMs: number): number {
    const offset = (toleranceOffset * (intervalMs - periodMs)) / (tolerance * periodMs);
    return Math.max(-maxOffset, Math.min(offset, maxOffset));
  }

  return (
    <View testID="interval-chart" aria-hidden style={styles.chart}>
      <RunText variant="micro" tone="neutral">
        {t('tasks.rhythm.early')}
      </RunText>
      <Svg width={width} height={height} viewBox={`0 ${-height / 2} ${width} ${height}`}>
        <Rect
          y={-toleranceOffset}
          width={width}
          height={2 * toleranceOffset}
          fill={RUN_COLORS.memory}
          opacity={0.16}
        />
        <Path d={`M0 0H${width}`} stroke={RUN_COLORS.border} />
        {intervals.map(({ intervalMs, outcome }, index) => (
          <G key={index} transform={`translate(${SPACING.sm + (index + 0.5) * pitch} 0)`}>
            <IntervalMark outcome={outcome} offset={computeOffset(intervalMs ?? periodMs)} />
          </G>
        ))}
      </Svg>
      <RunText variant="micro" tone="neutral">
        {t('tasks.rhythm.late')}
      </RunText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: RUN_COLORS.surface,
  },
});
