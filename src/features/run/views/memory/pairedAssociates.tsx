import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RADIUS, RUN_COLORS, SPACING } from '@/components/theme';
import { createRange } from '@/domain/arrays';
import {
  getProbedPair,
  pairedAssociatesTask,
  PATTERN_IDS,
  type PairedAssociatesState,
  type PatternId,
} from '@/domain/drills/memory/pairedAssociates';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { RoundScorePill, StatusPill } from '../../parts/marks';
import { TouchTarget } from '../../TouchSurface';
import { Pattern } from './Pattern';
import { ProgressDots } from './ProgressDots';
import { Tile, TILE_INKS, type TileAppearance } from './Tile';

const COLUMN_COUNT = 3;
const BOX_GAP = SPACING.md;
const MAX_BOX_SIZE = 116;
const PATTERN_SHARE = 0.68;
/** The height of the status pill, the progress dots and the gaps between the parts. */
const FIXED_HEIGHT = 96;

interface BoxContent {
  appearance: TileAppearance;
  patternId?: PatternId;
}

function getBoxContent(state: PairedAssociatesState, box: string): BoxContent {
  const { phase, pairs, trials, studyOrder, openedCount } = state;
  const pairIndex = pairs.findIndex((pair) => pair.box === box);
  const patternId = pairs[pairIndex]?.patternId;
  const lastTrial = trials.at(-1);
  if (phase === 'study' && studyOrder[openedCount - 1] === box) {
    return { appearance: patternId ? 'lit' : 'empty', patternId };
  }
  if (phase === 'reveal' && lastTrial?.correctResponse === box) {
    return { appearance: lastTrial.correct ? 'correct' : 'lit', patternId };
  }
  if (phase === 'reveal' && lastTrial?.response === box) return { appearance: 'incorrect' };
  if (phase === 'feedback' && patternId) {
    return { appearance: trials[pairIndex]?.correct ? 'correct' : 'incorrect', patternId };
  }
  return { appearance: 'idle' };
}

function getPatternLabel(t: TFunction, patternId: PatternId): string {
  return t('tasks.paired-associates.patternLabel', { number: PATTERN_IDS.indexOf(patternId) + 1 });
}

function getBoxLabel(t: TFunction, index: number, { appearance, patternId }: BoxContent): string {
  const label = t('tasks.paired-associates.boxLabel', { number: index + 1 });
  if (patternId) return `${label}, ${getPatternLabel(t, patternId)}`;
  return appearance === 'empty' ? `${label}, ${t('tasks.paired-associates.empty')}` : label;
}

function Box({ size, appearance, patternId }: BoxContent & { size: number }) {
  return (
    <Tile size={size} appearance={appearance}>
      {patternId && (
        <Pattern patternId={patternId} size={size * PATTERN_SHARE} color={TILE_INKS[appearance]} />
      )}
      {!patternId && appearance !== 'empty' && <View style={styles.handle} />}
    </Tile>
  );
}

/** The round window above the boxes, which shows the pattern to locate. */
function ProbeWindow({ size, patternId }: { size: number; patternId: PatternId | null }) {
  const { t } = useTranslation();
  const frame = [styles.window, { width: size, height: size }];
  if (patternId === null) {
    return (
      <View style={frame}>
        <Icon name="help" size={size * 0.36} color={RUN_COLORS.border} />
      </View>
    );
  }
  return (
    <View
      testID="stimulus"
      accessible
      role="img"
      aria-label={getPatternLabel(t, patternId)}
      style={[frame, styles.litWindow]}
    >
      <Pattern patternId={patternId} size={size * 0.62} color={RUN_COLORS.inverseText} />
    </View>
  );
}

function PairStatus({ state: { phase, pairs, trials } }: { state: PairedAssociatesState }) {
  const { t } = useTranslation();
  if (phase === 'feedback') return <RoundScorePill trials={trials} />;
  if (phase === 'probe') {
    return <StatusPill tone="memory" text={t('tasks.paired-associates.probe')} />;
  }
  if (phase === 'reveal') {
    return trials.at(-1)?.correct ? (
      <StatusPill tone="positive" icon="checkmark" text={t('run.outcomes.correct')} />
    ) : (
      <StatusPill tone="caution" icon="arrow-down" text={t('tasks.paired-associates.reveal')} />
    );
  }
  const text = t('tasks.paired-associates.study', { patternCount: pairs.length });
  return <StatusPill tone="neutral" icon="eye-outline" text={text} />;
}

function PairedAssociatesView({ state, area }: DrillViewProps<PairedAssociatesState>) {
  const { t } = useTranslation();
  const { phase, studyOrder, openedCount, pairs, trials } = state;
  const rowCount = studyOrder.length / COLUMN_COUNT;
  // The probe window takes the height of one more row.
  const size = Math.floor(
    Math.min(
      MAX_BOX_SIZE,
      (area.width - SPACING.lg + BOX_GAP) / COLUMN_COUNT - BOX_GAP,
      (area.height - FIXED_HEIGHT) / (rowCount + 1) - BOX_GAP,
    ),
  );
  const isStudying = phase === 'leadIn' || phase === 'study';
  const isProbing = phase === 'probe' || phase === 'reveal';
  return (
    <DrillLayout>
      <PairStatus state={state} />
      <ProbeWindow
        size={size + 2 * BOX_GAP}
        patternId={isProbing ? getProbedPair(state).patternId : null}
      />
      <View style={[styles.grid, { width: COLUMN_COUNT * (size + BOX_GAP) }]}>
        {createRange(studyOrder.length).map((index) => {
          const content = getBoxContent(state, String(index));
          return (
            <TouchTarget
              key={index}
              value={String(index)}
              label={getBoxLabel(t, index, content)}
              pressedStyle={isProbing && styles.pressed}
            >
              <Box size={size} {...content} />
            </TouchTarget>
          );
        })}
      </View>
      <ProgressDots
        dotCount={isStudying ? studyOrder.length : pairs.length}
        filledCount={isStudying ? openedCount : trials.length}
      />
    </DrillLayout>
  );
}

const EXAMPLE_BOX_SIZE = 42;
const EXAMPLE_BOX_INDEX = 2;

function PairedAssociatesExample() {
  return (
    <View style={styles.example}>
      <ProbeWindow size={60} patternId="pinwheel" />
      <Icon name="arrow-forward" tone="neutral" />
      <View style={styles.exampleGrid}>
        {createRange(6).map((index) =>
          index === EXAMPLE_BOX_INDEX ? (
            <Box key={index} size={EXAMPLE_BOX_SIZE} appearance="lit" patternId="pinwheel" />
          ) : (
            <Box key={index} size={EXAMPLE_BOX_SIZE} appearance="idle" />
          ),
        )}
      </View>
    </View>
  );
}

export const pairedAssociatesModule = defineDrillModule({
  task: pairedAssociatesTask,
  View: PairedAssociatesView,
  Example: PairedAssociatesExample,
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: BOX_GAP },
  pressed: { transform: [{ scale: 0.94 }] },
  handle: {
    width: '26%',
    height: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: RUN_COLORS.pressedSurface,
  },
  window: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: RUN_COLORS.border,
  },
  litWindow: { backgroundColor: RUN_COLORS.memory },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  exampleGrid: {
    width: COLUMN_COUNT * (EXAMPLE_BOX_SIZE + SPACING.xs),
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
});
