import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { RUN_COLORS, SPACING } from '@/components/theme';

import { RunText } from '../../parts/RunText';

/** The scale spans this many tolerances to each side; a larger error is drawn at its end. */
const SCALE_TOLERANCE_COUNT = 3;
const HEIGHT = 28;
const MARKER_RADIUS = 10;

interface ErrorGaugeProps {
  width: number;
  /** The caption of the centre mark. */
  targetText: string;
  /** `toleranceCount` is the signed error divided by the tolerance. Null draws no marker. */
  marker: { toleranceCount: number; isCorrect: boolean } | null;
}

/** A scale from early to late with the tolerance band. A disc is correct, a cross incorrect. */
export function ErrorGauge({ width, targetText, marker }: ErrorGaugeProps) {
  const { t } = useTranslation();
  const maxOffset = width / 2 - MARKER_RADIUS;
  const toleranceOffset = maxOffset / SCALE_TOLERANCE_COUNT;
  const offset = (marker?.toleranceCount ?? 0) * toleranceOffset;
  const markerX = Math.max(-maxOffset, Math.min(offset, maxOffset));
  return (
    <View aria-hidden style={{ width }}>
      <Svg
        width={width}
        height={HEIGHT}
        viewBox={`${-width / 2} ${-HEIGHT / 2} ${width} ${HEIGHT}`}
      >
        <Rect x={-width / 2} y={-2} width={width} height={4} rx={2} fill={RUN_COLORS.border} />
        <Rect
          x={-toleranceOffset}
          y={-SPACING.sm}
          width={2 * toleranceOffset}
          height={2 * SPACING.sm}
          rx={SPACING.sm}
          fill={RUN_COLORS.memory}
          opacity={0.35}
        />
        <Path d="M0-12V12" stroke={RUN_COLORS.memory} strokeWidth={2} strokeLinecap="round" />
        {marker?.isCorrect === true && (
          <Circle cx={markerX} r={MARKER_RADIUS} fill={RUN_COLORS.correct} />
        )}
        {marker?.isCorrect === false && (
          <Path
            d={`M${markerX - 7} -7l14 14m0-14l-14 14`}
            stroke={RUN_COLORS.incorrect}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <View style={styles.captions}>
        <RunText variant="caption" tone="neutral" style={styles.early}>
          {t('tasks.time-perception.early')}
        </RunText>
        <RunText variant="captionStrong" tone="memory">
          {targetText}
        </RunText>
        <RunText variant="caption" tone="neutral" style={styles.late}>
          {t('tasks.time-perception.late')}
        </RunText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: 'row' },
  early: { flex: 1, textAlign: 'left' },
  late: { flex: 1, textAlign: 'right' },
});
