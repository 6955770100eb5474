import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { RADIUS, RUN_COLORS, SPACING } from '@/components/theme';
import { breathingTask, type BreathingState } from '@/domain/drills/recovery/breathing';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { RunText } from '../../parts/RunText';
import { useActiveTime } from '../../parts/useActiveTime';

const MIN_SCALE = 0.5;
const MAX_DIMMING = 0.6;
const HALO_RADII = [50, 43, 36];

function Orb({ size }: { size: number }) {
  const gradientId = useId();
  const [highlightColor, bodyColor] = RUN_COLORS.breathingOrb;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId} cx="38%" cy="34%" r="66%">
          <Stop offset={0} stopColor={highlightColor} />
          <Stop offset={1} stopColor={bodyColor} />
        </RadialGradient>
      </Defs>
      {HALO_RADII.map((radius) => (
        <Circle key={radius} cx={50} cy={50} r={radius} fill={bodyColor} opacity={0.13} />
      ))}
      <Circle cx={50} cy={50} r={28} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function BreathingView({ state, variant, area, getActiveMs }: DrillViewProps<BreathingState>) {
  const { t } = useTranslation();
  const { phase, startMs, endMs, runFraction } = state;
  const size = Math.min(area.width - SPACING.xl, area.height * 0.62);
  const activeMs = useActiveTime(getActiveMs, endMs);

  const orbStyle = useAnimatedStyle(() => {
    const progress = (activeMs.get() - startMs) / (endMs - startMs);
    const eased = (1 - Math.cos(Math.PI * progress)) / 2;
    const fullness = { inhale: eased, exhale: 1 - eased, rest: 0 }[phase];
    return { transform: [{ scale: MIN_SCALE + (1 - MIN_SCALE) * fullness }] };
  });
  const opacity = variant === 'downshift' ? 1 - MAX_DIMMING * runFraction : 1;

  return (
    <DrillLayout>
      <View testID="breathing-guide" aria-hidden style={[styles.outline, { opacity }]}>
        <Animated.View testID="breathing-orb" style={orbStyle}>
          <Orb size={size} />
        </Animated.View>
      </View>
      <View accessible aria-live="polite" style={styles.text}>
        <RunText variant="title">{t(`tasks.breathing.phases.${phase}`)}</RunText>
        <RunText tone="neutral">{t(`tasks.breathing.hints.${phase}`)}</RunText>
      </View>
    </DrillLayout>
  );
}

function BreathingExample() {
  return (
    <View style={styles.example}>
      <Orb size={48} />
      <Icon name="arrow-forward" tone="neutral" size={16} />
      <Orb size={96} />
      <Icon name="arrow-forward" tone="neutral" size={16} />
      <Orb size={48} />
    </View>
  );
}

export const breathingModule = defineDrillModule({
  task: breathingTask,
  View: BreathingView,
  Example: BreathingExample,
});

const styles = StyleSheet.create({
  outline: {
    padding: SPACING.sm,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: RUN_COLORS.border,
  },
  text: { gap: SPACING.xs, marginTop: SPACING.sm },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
