import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { RUN_COLORS, SPACING } from '@/components/theme';
import {
  judgeProduction,
  timePerceptionTask,
  type TimePerceptionState,
} from '@/domain/drills/memory/timePerception';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { StatusPill } from '../../parts/marks';
import { ResponseButton, ResponseRow } from '../../parts/ResponseButton';
import { RunText, StimulusText } from '../../parts/RunText';
import { ErrorGauge } from './ErrorGauge';

/** The height of the status pill, the gauge and the gaps between the parts. */
const FIXED_HEIGHT = 148;
const MAX_DIAL_SIZE = 320;
const DIAL_RADIUS = 36;
const HALO_RADII = [50, 43];

interface DialProps {
  size: number;
  figure: string;
  caption?: string;
  unit?: string;
  /** A lit dial marks the timing phase. It is static, so that it gives no cue to the time. */
  isLit: boolean;
}

function Dial({ size, figure, caption, unit, isLit }: DialProps) {
  const color = isLit ? RUN_COLORS.inverseText : RUN_COLORS.text;
  const captionColor = isLit ? RUN_COLORS.inverseText : RUN_COLORS.secondaryText;
  return (
    <View testID="time-dial" accessible style={[styles.dial, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        {HALO_RADII.map((radius) => (
          <Circle key={radius} r={radius} fill={RUN_COLORS.memory} opacity={isLit ? 0.16 : 0.05} />
        ))}
        <Circle
          r={DIAL_RADIUS}
          fill={RUN_COLORS.memory}
          fillOpacity={isLit ? 1 : 0.08}
          stroke={RUN_COLORS.memory}
          strokeWidth={0.6}
        />
      </Svg>
      {caption !== undefined && (
        <RunText variant="captionStrong" color={captionColor}>
          {caption}
        </RunText>
      )}
      <StimulusText size={size * 0.22} color={color} isNumeric>
        {figure}
      </StimulusText>
      {unit !== undefined && (
        <RunText variant="captionStrong" color={captionColor}>
          {unit}
        </RunText>
      )}
    </View>
  );
}

/** Rounds to whole centiseconds first, so that the time and its error add up to the target. */
function convertToCentiseconds(durationMs: number): number {
  return Math.round(durationMs / 10);
}

function formatCentiseconds(centiseconds: number): string {
  return (centiseconds / 100).toFixed(2);
}

function TimingStatus({ state }: { state: TimePerceptionState }) {
  const { t } = useTranslation();
  const { phase, producedMs, targetMs, startedAtMs } = state;
  if (phase !== 'feedback') {
    const tone = phase === 'timing' ? 'memory' : 'neutral';
    return <StatusPill tone={tone} text={t(`tasks.time-perception.${phase}`)} />;
  }
  if (producedMs === null) {
    const text = t(`tasks.time-perception.${startedAtMs === null ? 'notStarted' : 'notStopped'}`);
    return <StatusPill tone="caution" icon="time-outline" text={text} />;
  }
  const errorCs = convertToCentiseconds(producedMs) - convertToCentiseconds(targetMs);
  const text =
    errorCs === 0
      ? t('tasks.time-perception.exact')
      : t(`tasks.time-perception.${errorCs < 0 ? 'earlyBy' : 'lateBy'}`, {
          seconds: formatCentiseconds(Math.abs(errorCs)),
        });
  return judgeProduction(state) === 'correct' ? (
    <StatusPill tone="positive" icon="checkmark" text={text} />
  ) : (
    <StatusPill tone="caution" icon="close" text={text} />
  );
}

function createMarker(state: TimePerceptionState) {
  const { producedMs, targetMs, tolerance } = state;
  if (producedMs === null) return null;
  return {
    toleranceCount: (producedMs - targetMs) / (tolerance * targetMs),
    isCorrect: judgeProduction(state) === 'correct',
  };
}

function TimePerceptionView({ state, area }: DrillViewProps<TimePerceptionState>) {
  const { t } = useTranslation();
  const { phase, targetMs, producedMs } = state;
  const isTiming = phase === 'timing';
  const targetSec = targetMs / 1000;
  const buttonHeight = Math.min(128, area.height * 0.2);
  const dialSize = Math.min(MAX_DIAL_SIZE, area.width, area.height - buttonHeight - FIXED_HEIGHT);
  return (
    <DrillLayout
      controls={
        <ResponseRow>
          {/* One target in every phase, so that a touch delivered after a timeout still hits. */}
          <ResponseButton
            value="tap"
            label={t(`tasks.time-perception.${isTiming ? 'stop' : 'start'}`)}
            icon={<Icon name={isTiming ? 'stop' : 'play'} tone="memory" />}
            height={buttonHeight}
            aria-disabled={phase === 'feedback'}
            isDimmed={phase === 'feedback'}
          />
        </ResponseRow>
      }
    >
      <TimingStatus state={state} />
      <Dial
        size={dialSize}
        isLit={isTiming}
        caption={t(`tasks.time-perception.${producedMs === null ? 'target' : 'produced'}`)}
        figure={
          producedMs === null
            ? String(targetSec)
            : formatCentiseconds(convertToCentiseconds(producedMs))
        }
        unit={t('tasks.time-perception.seconds')}
      />
      <ErrorGauge
        width={area.width - SPACING.xxl}
        targetText={t('common.seconds', { value: targetSec })}
        marker={createMarker(state)}
      />
    </DrillLayout>
  );
}

function TimePerceptionExample() {
  const { t } = useTranslation();
  return (
    <View style={styles.example}>
      <Dial size={96} figure="4.2" isLit />
      <ErrorGauge
        width={144}
        targetText={t('common.seconds', { value: 4 })}
        marker={{ toleranceCount: 0.6, isCorrect: true }}
      />
    </View>
  );
}

export const timePerceptionModule = defineDrillModule({
  task: timePerceptionTask,
  View: TimePerceptionView,
  Example: TimePerceptionExample,
});

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
