import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { RUN_COLORS, SPACING } from '@/components/theme';
import {
  computeMeanErrorMs,
  createTrials,
  judgeIntervals,
  rhythmTask,
  TAP_COUNT,
  type RhythmState,
} from '@/domain/drills/memory/rhythm';
import { formatMetric } from '@/i18n/format';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { RoundScorePill, StatusPill } from '../../parts/marks';
import { ResponseButton, ResponseRow } from '../../parts/ResponseButton';
import { RunText } from '../../parts/RunText';
import { Ball, BouncingBall, Ripples } from './BouncingBall';
import { IntervalChart } from './IntervalChart';
import { ProgressDots } from './ProgressDots';

/** The height of the status pill, the progress dots and the gaps between the parts. */
const FIXED_HEIGHT = 104;
const MAX_STAGE_HEIGHT = 380;
const MAX_RIPPLE_WIDTH = 300;

function RhythmStatus({ state }: { state: RhythmState }) {
  const { t } = useTranslation();
  const { phase, beatNumber } = state;
  if (phase === 'feedback') return <RoundScorePill trials={createTrials(state)} />;
  return (
    <StatusPill
      tone={phase === 'leadIn' || phase === 'countIn' ? 'neutral' : 'memory'}
      text={t(`tasks.rhythm.phases.${phase}`, { beatCount: 1 - beatNumber })}
    />
  );
}

function RoundSummary(props: { state: RhythmState; width: number; height: number }) {
  const { t } = useTranslation();
  const { state, width, height } = props;
  const meanErrorMs = computeMeanErrorMs(createTrials(state));
  const isOffBeat = judgeIntervals(state).some(({ outcome }) => outcome === 'offBeat');
  return (
    <View style={[styles.summary, { height }]}>
      <IntervalChart state={state} width={width} height={height * 0.44} />
      <View accessible>
        {meanErrorMs !== null && (
          <RunText variant="title">{formatMetric(t, meanErrorMs, 'milliseconds')}</RunText>
        )}
        <RunText variant="caption" tone="neutral">
          {t(`tasks.rhythm.${meanErrorMs === null ? 'noTaps' : 'meanError'}`)}
        </RunText>
        {isOffBeat && (
          <RunText variant="captionStrong" tone="caution">
            {t('tasks.rhythm.offBeat')}
          </RunText>
        )}
      </View>
    </View>
  );
}

function RhythmView({ state, area, getActiveMs }: DrillViewProps<RhythmState>) {
  const { t } = useTranslation();
  const buttonHeight = Math.min(168, area.height * 0.22);
  const stageHeight = Math.min(MAX_STAGE_HEIGHT, area.height - buttonHeight - FIXED_HEIGHT);
  return (
    <DrillLayout
      controls={
        <ResponseRow>
          <ResponseButton
            value="tap"
            label={t('tasks.rhythm.tap')}
            icon={<Icon name="finger-print" size={24} tone="memory" />}
            height={buttonHeight}
            aria-disabled={state.phase === 'feedback'}
            isDimmed={state.phase === 'feedback'}
          />
        </ResponseRow>
      }
    >
      <RhythmStatus state={state} />
      {state.phase === 'feedback' ? (
        <RoundSummary state={state} width={area.width} height={stageHeight} />
      ) : (
        <BouncingBall
          state={state}
          width={Math.min(MAX_RIPPLE_WIDTH, area.width - 2 * SPACING.xl)}
          height={stageHeight}
          getActiveMs={getActiveMs}
        />
      )}
      <ProgressDots dotCount={TAP_COUNT} filledCount={state.tapTimesMs.length} />
    </DrillLayout>
  );
}

function RhythmExample() {
  return (
    <View style={styles.example}>
      <Svg width={240} height={80} style={styles.exampleArcs}>
        <Path
          d="M12 66Q66-54 120 66Q174-54 228 66"
          fill="none"
          stroke={RUN_COLORS.memory}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
          opacity={0.7}
        />
      </Svg>
      <Ripples width={130} />
      <View style={styles.exampleBall}>
        <Ball size={34} />
      </View>
      <Icon name="finger-print" size={24} tone="memory" />
    </View>
  );
}

export const rhythmModule = defineDrillModule({
  task: rhythmTask,
  View: RhythmView,
  Example: RhythmExample,
});

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', gap: SPACING.md },
  example: { width: 240, height: 120, alignItems: 'center', justifyContent: 'flex-end' },
  exampleArcs: { position: 'absolute', top: 0 },
  exampleBall: { position: 'absolute', top: 48 },
});
