import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DARK_PALETTE, RADIUS, RUN_COLORS, SPACING } from '@/components/theme';
import {
  classifyGlyph,
  PAGE_COLUMN_COUNT,
  PAGE_ROW_COUNT,
  PAGE_TARGET_COUNT,
  type Glyph,
} from '@/domain/drills/sustained/glyphPage';
import {
  isTargetIndex,
  letterCancellationTask,
  type LetterCancellationState,
} from '@/domain/drills/sustained/letterCancellation';
import { countCorrect } from '@/domain/scoring';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { RoundScorePill } from '../../parts/marks';
import { RunText } from '../../parts/RunText';
import { TouchTarget } from '../../TouchSurface';
import { CellGrid, cellStyles, computeCellSize, ErrorBadge } from './cells';
import { GlyphPicture } from './GlyphPicture';
import { TIME_BAR_HEIGHT, TimeBar } from './TimeBar';

const TARGET_TILE_SIZE = 56;
const CELL_GAP = SPACING.xs;
const MAX_CELL_ASPECT_RATIO = 1.15;
/** The height of the header, the time bar and the gaps around the grid. */
const FIXED_HEIGHT = TARGET_TILE_SIZE + TIME_BAR_HEIGHT + 2 * SPACING.md;

const EXAMPLE_TARGET: Glyph = { letter: 'd', dotCount: 2 };
const EXAMPLE_GLYPHS: readonly Glyph[] = [
  { letter: 'b', dotCount: 2 },
  EXAMPLE_TARGET,
  { letter: 'd', dotCount: 3 },
  { letter: 'q', dotCount: 2 },
  { letter: 'p', dotCount: 1 },
  EXAMPLE_TARGET,
];

const GLYPH_COLORS = {
  plain: RUN_COLORS.text,
  hit: RUN_COLORS.correct,
  falseAlarm: RUN_COLORS.incorrect,
  miss: RUN_COLORS.incorrect,
};

type CellAppearance = keyof typeof GLYPH_COLORS;

interface CellProps {
  glyph: Glyph;
  width: number;
  height: number;
  appearance: CellAppearance;
}

function getCellStyle({ width, height, appearance }: CellProps) {
  return [
    cellStyles.cell,
    { width, height, borderRadius: width * 0.24 },
    appearance === 'hit' && styles.hit,
    appearance === 'falseAlarm' && cellStyles.error,
    appearance === 'miss' && [cellStyles.error, styles.miss],
  ];
}

function CellContent({ glyph, width, height, appearance }: CellProps) {
  return (
    <>
      <GlyphPicture
        glyph={glyph}
        size={Math.min(width, height) * 0.86}
        color={GLYPH_COLORS[appearance]}
        isStruckOut={appearance === 'hit'}
      />
      {appearance === 'falseAlarm' && <ErrorBadge />}
    </>
  );
}

const GlyphCell = memo(function GlyphCell({ index, ...cell }: CellProps & { index: number }) {
  const { t } = useTranslation();
  const { letter, dotCount } = cell.glyph;
  return (
    <TouchTarget
      value={String(index)}
      label={t('tasks.letter-cancellation.glyphLabel', { letter, count: dotCount })}
      aria-selected={cell.appearance === 'hit' || cell.appearance === 'falseAlarm'}
      style={getCellStyle(cell)}
      pressedStyle={cellStyles.pressed}
    >
      <CellContent {...cell} />
    </TouchTarget>
  );
});

function TargetTile({ glyph }: { glyph: Glyph }) {
  return (
    <View style={styles.targetTile}>
      <GlyphPicture glyph={glyph} size={TARGET_TILE_SIZE * 0.86} color={RUN_COLORS.inverseText} />
    </View>
  );
}

function SearchStatus({ target, hitCount }: { target: Glyph; hitCount: number }) {
  const { t } = useTranslation();
  const counts = { hitCount, targetCount: PAGE_TARGET_COUNT };
  return (
    <>
      <View accessible style={styles.status}>
        <RunText variant="label" tone="neutral" numberOfLines={1}>
          {t('tasks.letter-cancellation.find')}
        </RunText>
        <RunText variant="bodyStrong" numberOfLines={1}>
          {t('tasks.letter-cancellation.glyphLabel', {
            letter: target.letter,
            count: target.dotCount,
          })}
        </RunText>
      </View>
      <RunText
        testID="hit-count"
        variant="subheading"
        tone="sustained"
        isNumeric
        aria-label={t('tasks.letter-cancellation.progressLabel', counts)}
      >
        {hitCount} / {PAGE_TARGET_COUNT}
      </RunText>
    </>
  );
}

function getAppearance(state: LetterCancellationState, index: number): CellAppearance {
  const isTarget = isTargetIndex(state, index);
  if (state.markedIndexes.includes(index)) return isTarget ? 'hit' : 'falseAlarm';
  return isTarget && state.phase === 'feedback' ? 'miss' : 'plain';
}

function LetterCancellationView(props: DrillViewProps<LetterCancellationState>) {
  const { state, area, getActiveMs } = props;
  const isSearching = state.phase === 'search';
  const width = computeCellSize(area.width, PAGE_COLUMN_COUNT, CELL_GAP);
  const height = Math.min(
    computeCellSize(area.height - FIXED_HEIGHT, PAGE_ROW_COUNT, CELL_GAP),
    Math.floor(width * MAX_CELL_ASPECT_RATIO),
  );
  return (
    <DrillLayout>
      <View style={[styles.page, { width: (width + CELL_GAP) * PAGE_COLUMN_COUNT - CELL_GAP }]}>
        <View style={styles.header}>
          <TargetTile glyph={state.target} />
          {isSearching ? (
            <SearchStatus target={state.target} hitCount={countCorrect(state.trials)} />
          ) : (
            <View style={styles.status}>
              <RoundScorePill trials={state.trials} />
            </View>
          )}
        </View>
        <CellGrid columnCount={PAGE_COLUMN_COUNT} gap={CELL_GAP}>
          {state.glyphs.map((glyph, index) => (
            <GlyphCell
              key={index}
              index={index}
              glyph={glyph}
              width={width}
              height={height}
              appearance={getAppearance(state, index)}
            />
          ))}
        </CellGrid>
        <View style={styles.timeBar}>
          {isSearching && (
            <TimeBar startMs={state.startMs} endMs={state.endMs} getActiveMs={getActiveMs} />
          )}
        </View>
      </View>
    </DrillLayout>
  );
}

function LetterCancellationExample() {
  return (
    <View style={styles.example}>
      <TargetTile glyph={EXAMPLE_TARGET} />
      <CellGrid columnCount={3} gap={CELL_GAP}>
        {EXAMPLE_GLYPHS.map((glyph, index) => {
          const appearance = classifyGlyph(glyph, EXAMPLE_TARGET) === 'target' ? 'hit' : 'plain';
          const cell = { glyph, width: 46, height: 50, appearance } as const;
          return (
            <View key={index} style={getCellStyle(cell)}>
              <CellContent {...cell} />
            </View>
          );
        })}
      </CellGrid>
    </View>
  );
}

export const letterCancellationModule = defineDrillModule({
  task: letterCancellationTask,
  View: LetterCancellationView,
  Example: LetterCancellationExample,
});

const styles = StyleSheet.create({
  page: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { flex: 1, alignItems: 'flex-start' },
  targetTile: {
    width: TARGET_TILE_SIZE,
    height: TARGET_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: RUN_COLORS.sustained,
  },
  hit: { backgroundColor: DARK_PALETTE.tones.positive.tint },
  miss: { borderStyle: 'dashed' },
  timeBar: { height: TIME_BAR_HEIGHT },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
});
