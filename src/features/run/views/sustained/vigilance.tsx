import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { RUN_COLORS, SPACING } from '@/components/theme';
import {
  VIGILANCE_RESPONSE,
  vigilanceTask,
  type VigilanceState,
} from '@/domain/drills/sustained/vigilance';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { FeedbackMark, FixationMark } from '../../parts/marks';
import { RunText, StimulusText } from '../../parts/RunText';
import { TouchTarget } from '../../TouchSurface';
import { RecentTimes } from './RecentTimes';

/** In a 100 × 100 box. */
const RING_RADII = [49, 40, 31];
const SIGNAL_RADIUS = 20;
const EXAMPLE_SIZE = 88;

/** The static rings, with `children` at their centre. */
function Rings({ size, children }: { size: number; children: ReactNode }) {
  return (
    <View style={[styles.rings, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={RUN_COLORS.sustained}
            fillOpacity={0.03}
            stroke={RUN_COLORS.border}
            strokeWidth={100 / size}
          />
        ))}
      </Svg>
      <View>{children}</View>
    </View>
  );
}

function Signal({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {RING_RADII.map((radius) => (
        <Circle
          key={radius}
          cx={50}
          cy={50}
          r={radius}
          fill={RUN_COLORS.sustained}
          opacity={0.12}
        />
      ))}
      <Circle cx={50} cy={50} r={SIGNAL_RADIUS} fill={RUN_COLORS.sustained} />
    </Svg>
  );
}

function RingContent({ state, size }: { state: VigilanceState; size: number }) {
  const { t } = useTranslation();
  const { phase, outcome, recentRtsMs } = state;
  if (phase === 'signal') {
    return (
      <View testID="stimulus" accessible role="img" aria-label={t('tasks.vigilance.signal')}>
        <Signal size={size} />
      </View>
    );
  }
  if (outcome === null) return <FixationMark />;
  if (outcome === 'anticipation' || outcome === 'timeout')
    return <FeedbackMark outcome={outcome} />;
  return (
    <View style={styles.feedback}>
      <StimulusText testID="reaction-time" size={size * 0.105}>
        {t('common.milliseconds', { value: recentRtsMs.at(-1) })}
      </StimulusText>
      <FeedbackMark outcome={outcome === 'slow' ? 'timeout' : 'correct'} />
    </View>
  );
}

function VigilanceView({ state, area }: DrillViewProps<VigilanceState>) {
  const { t } = useTranslation();
  const { deadlineMs, recentRtsMs } = state;
  const size = Math.min(area.width, area.height * 0.62);
  return (
    <>
      <DrillLayout hint={t('tasks.vigilance.hint', { deadlineMs })}>
        <Rings size={size}>
          <RingContent state={state} size={size} />
        </Rings>
        <RecentTimes rtsMs={recentRtsMs} deadlineMs={deadlineMs} />
      </DrillLayout>
      <TouchTarget
        value={VIGILANCE_RESPONSE}
        label={t('tasks.vigilance.tap')}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

function VigilanceExample() {
  const { t } = useTranslation();
  return (
    <View style={styles.example}>
      {(['wait', 'tap'] as const).map((action) => (
        <View key={action} style={styles.exampleCase}>
          <Rings size={EXAMPLE_SIZE}>
            {action === 'tap' ? <Signal size={EXAMPLE_SIZE} /> : <FixationMark />}
          </Rings>
          <RunText variant="captionStrong" tone="neutral">
            {t(`tasks.vigilance.${action}`)}
          </RunText>
        </View>
      ))}
    </View>
  );
}

export const vigilanceModule = defineDrillModule({
  task: vigilanceTask,
  View: VigilanceView,
  Example: VigilanceExample,
});

const styles = StyleSheet.create({
  rings: { alignItems: 'center', justifyContent: 'center' },
  feedback: { alignItems: 'center' },
  example: { flexDirection: 'row', gap: SPACING.xxl },
  exampleCase: { alignItems: 'center', gap: SPACING.xs },
});
