import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { RADIUS, RUN_COLORS, SPACING } from '@/components/theme';
import {
  DISC_DIAMETER,
  FIELD_HEIGHT,
  type DiscPath,
  type Point,
} from '@/domain/drills/sustained/discMotion';
import {
  focusLockTask,
  TRACKING_MS,
  type FocusLockState,
} from '@/domain/drills/sustained/focusLock';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { RoundScorePill, StatusPill } from '../../parts/marks';
import { useActiveTime } from '../../parts/useActiveTime';
import { TouchTarget } from '../../TouchSurface';
import { Disc, type DiscAppearance } from './Disc';

/** The height of the status pill and the gap below it. */
const FIXED_HEIGHT = 54;

const EXAMPLE_FIELD_WIDTH = 70;
const EXAMPLE_DISC_SIZE = 24;
/** The discs of each panel as `[x, y, appearance]`, with the centre in field widths. */
const EXAMPLE_PANELS = [
  [
    [0.26, 0.28, 'marked'],
    [0.7, 0.98, 'marked'],
    [0.74, 0.42, 'plain'],
    [0.28, 0.84, 'plain'],
  ],
  [
    [0.46, 0.38, 'plain'],
    [0.4, 1.04, 'plain'],
    [0.77, 0.72, 'plain'],
    [0.22, 0.68, 'plain'],
  ],
  [
    [0.73, 0.3, 'hit'],
    [0.27, 1, 'hit'],
    [0.72, 0.92, 'plain'],
    [0.27, 0.44, 'plain'],
  ],
] as const;

interface FieldProps {
  state: FocusLockState;
  fieldWidth: number;
}

function computeDiscFrame({ x, y }: Point, fieldWidth: number, size = DISC_DIAMETER * fieldWidth) {
  const left = x * fieldWidth - size / 2;
  return { position: 'absolute', left, top: y * fieldWidth - size / 2 } as const;
}

function getAppearance(state: FocusLockState, index: number): DiscAppearance {
  const isTarget = state.targetIndexes.includes(index);
  const isSelected = state.selectedIndexes.includes(index);
  if (state.phase === 'marking') return isTarget ? 'marked' : 'plain';
  if (state.phase === 'selection') return isSelected ? 'marked' : 'plain';
  if (isSelected) return isTarget ? 'hit' : 'falseAlarm';
  return isTarget ? 'miss' : 'plain';
}

/** Resting discs are placed by layout, so hit testing never depends on an animated transform. */
function RestingDiscs({ state, fieldWidth }: FieldProps) {
  const { t } = useTranslation();
  return state.points.map((point, index) => (
    <TouchTarget
      key={index}
      value={String(index)}
      label={t('tasks.focus-lock.discLabel', { number: index + 1 })}
      aria-selected={getAppearance(state, index) === 'marked'}
      style={computeDiscFrame(point, fieldWidth)}
    >
      <Disc size={DISC_DIAMETER * fieldWidth} appearance={getAppearance(state, index)} />
    </TouchTarget>
  ));
}

interface MovingDiscProps {
  path: DiscPath;
  fieldWidth: number;
  startMs: number;
  activeMs: SharedValue<number>;
}

function MovingDisc({ path, fieldWidth, startMs, activeMs }: MovingDiscProps) {
  const motionStyle = useAnimatedStyle(() => {
    const elapsedMs = activeMs.get() - startMs;
    return {
      transform: [
        { translateX: interpolate(elapsedMs, path.timesMs, path.xs) * fieldWidth },
        { translateY: interpolate(elapsedMs, path.timesMs, path.ys) * fieldWidth },
      ],
    };
  });
  return (
    <Animated.View
      testID="moving-disc"
      style={[computeDiscFrame({ x: 0, y: 0 }, fieldWidth), motionStyle]}
    >
      <Disc size={DISC_DIAMETER * fieldWidth} appearance="plain" />
    </Animated.View>
  );
}

function MovingDiscs({ state, fieldWidth, getActiveMs }: FieldProps & { getActiveMs(): number }) {
  const startMs = state.trackingStartMs;
  const activeMs = useActiveTime(getActiveMs, startMs + TRACKING_MS);
  return state.paths.map((path, index) => (
    <MovingDisc
      key={index}
      path={path}
      fieldWidth={fieldWidth}
      startMs={startMs}
      activeMs={activeMs}
    />
  ));
}

function FocusLockView({ state, area, getActiveMs }: DrillViewProps<FocusLockState>) {
  const { t } = useTranslation();
  const { phase, targetIndexes, selectedIndexes } = state;
  const fieldWidth = Math.min(area.width, (area.height - FIXED_HEIGHT) / FIELD_HEIGHT);
  const counts = { targetCount: targetIndexes.length, selectedCount: selectedIndexes.length };
  return (
    <DrillLayout>
      {phase === 'feedback' ? (
        <RoundScorePill trials={state.trials} />
      ) : (
        <StatusPill
          tone={phase === 'tracking' ? 'neutral' : 'sustained'}
          text={t(`tasks.focus-lock.${phase}`, counts)}
        />
      )}
      <View style={[styles.field, { width: fieldWidth, height: fieldWidth * FIELD_HEIGHT }]}>
        {phase === 'tracking' ? (
          <MovingDiscs state={state} fieldWidth={fieldWidth} getActiveMs={getActiveMs} />
        ) : (
          <RestingDiscs state={state} fieldWidth={fieldWidth} />
        )}
      </View>
    </DrillLayout>
  );
}

function FocusLockExample() {
  return (
    <View style={styles.example}>
      {EXAMPLE_PANELS.map((discs, panelIndex) => (
        <Fragment key={panelIndex}>
          {panelIndex > 0 && <Icon name="arrow-forward" tone="neutral" size={14} />}
          <View style={styles.exampleField}>
            {discs.map(([x, y, appearance], index) => (
              <View
                key={index}
                style={computeDiscFrame({ x, y }, EXAMPLE_FIELD_WIDTH, EXAMPLE_DISC_SIZE)}
              >
                <Disc size={EXAMPLE_DISC_SIZE} appearance={appearance} />
              </View>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

export const focusLockModule = defineDrillModule({
  task: focusLockTask,
  View: FocusLockView,
  Example: FocusLockExample,
});

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.hero, backgroundColor: RUN_COLORS.surface },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  exampleField: {
    width: EXAMPLE_FIELD_WIDTH,
    height: EXAMPLE_FIELD_WIDTH * FIELD_HEIGHT,
    borderRadius: RADIUS.control,
    backgroundColor: RUN_COLORS.surface,
  },
});
