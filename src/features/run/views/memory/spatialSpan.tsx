import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItem } from '@/domain/arrays';
import {
  BLOCKS,
  getAnswerKey,
  reverseSpatialSpanTask,
  spatialSpanTask,
  type SpanDirection,
  type SpanState,
} from '@/domain/drills/memory/spatialSpan';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { RoundScorePill, StatusPill } from '../../parts/marks';
import { RunText, StimulusText } from '../../parts/RunText';
import { TouchTarget } from '../../TouchSurface';
import { ProgressDots } from './ProgressDots';
import { SequencePath, type Point } from './SequencePath';
import { Tile, TILE_INKS, type TileAppearance } from './Tile';

/** The block centres, as shares of the board. No two share a row or a column. */
const BLOCK_CENTERS: readonly Point[] = [
  { x: 0.17, y: 0.13 },
  { x: 0.55, y: 0.09 },
  { x: 0.87, y: 0.25 },
  { x: 0.43, y: 0.35 },
  { x: 0.11, y: 0.52 },
  { x: 0.73, y: 0.54 },
  { x: 0.22, y: 0.89 },
  { x: 0.52, y: 0.75 },
  { x: 0.85, y: 0.91 },
];
const BLOCK_WIDTH_SHARE = 0.2;
const MAX_BOARD_ASPECT = 1.4;
const FOOTER_HEIGHT = 26;
/** The height of the status pill, the footer and the gaps between the parts. */
const FIXED_HEIGHT = 100;

interface BlockContent {
  appearance: TileAppearance;
  /** The block's position in the answer, from 1. */
  order?: number;
}

/** Recall numbers the trainee's taps; feedback numbers the answer key. */
function getBlockContent(state: SpanState, block: string): BlockContent {
  const { phase, sequence, shownCount, trials } = state;
  if (phase === 'stimulus' && sequence[shownCount - 1] === block) return { appearance: 'lit' };
  const index = trials.findIndex(
    (trial) => (phase === 'feedback' ? trial.correctResponse : trial.response) === block,
  );
  if (index === -1) return { appearance: 'idle' };
  const outcome = getItem(trials, index).correct ? 'correct' : 'incorrect';
  return { appearance: phase === 'feedback' ? outcome : 'outlined', order: index + 1 };
}

function Block({ size, appearance, order }: BlockContent & { size: number }) {
  return (
    <Tile size={size} appearance={appearance}>
      {order !== undefined && (
        <StimulusText size={size * 0.42} color={TILE_INKS[appearance]} isNumeric>
          {order}
        </StimulusText>
      )}
    </Tile>
  );
}

function createBlockFrame({ x, y }: Point, size: number) {
  return { position: 'absolute', left: x - size / 2, top: y - size / 2 } as const;
}

function Board({ state, width, height }: { state: SpanState; width: number; height: number }) {
  const { t } = useTranslation();
  const size = Math.min(width, height) * BLOCK_WIDTH_SHARE;

  function getCenter(block: string): Point {
    const { x, y } = getItem(BLOCK_CENTERS, Number(block));
    return { x: x * width, y: y * height };
  }

  function getLabel(number: number, { appearance, order }: BlockContent): string {
    if (order !== undefined) return t('tasks.spatial-span.numberedBlockLabel', { number, order });
    return t(`tasks.spatial-span.${appearance === 'lit' ? 'litBlockLabel' : 'blockLabel'}`, {
      number,
    });
  }

  return (
    <View style={{ width, height }}>
      {state.phase === 'feedback' && (
        <SequencePath width={width} height={height} points={getAnswerKey(state).map(getCenter)} />
      )}
      {BLOCKS.map((block, index) => {
        const content = getBlockContent(state, block);
        return (
          <TouchTarget
            key={block}
            value={block}
            label={getLabel(index + 1, content)}
            style={createBlockFrame(getCenter(block), size)}
            pressedStyle={state.phase === 'recall' && styles.pressed}
          >
            <Block size={size} {...content} />
          </TouchTarget>
        );
      })}
    </View>
  );
}

function SpanStatus({ state }: { state: SpanState }) {
  const { t } = useTranslation();
  const { phase, direction, sequence, trials } = state;
  if (phase === 'feedback') return <RoundScorePill trials={trials} />;
  if (phase === 'recall') {
    const icon = direction === 'forward' ? 'arrow-forward' : 'arrow-undo';
    return (
      <StatusPill tone="memory" icon={icon} text={t(`tasks.spatial-span.recall.${direction}`)} />
    );
  }
  const text = t('tasks.spatial-span.watch', { length: sequence.length });
  return <StatusPill tone="neutral" icon="eye-outline" text={text} />;
}

function SpanView({ state, area }: DrillViewProps<SpanState>) {
  const { t } = useTranslation();
  const { phase, sequence, shownCount, trials } = state;
  const boardHeight = Math.min(area.height - FIXED_HEIGHT, area.width * MAX_BOARD_ASPECT);
  const hasError = phase === 'feedback' && trials.some((trial) => !trial.correct);
  return (
    <DrillLayout>
      <SpanStatus state={state} />
      <Board state={state} width={area.width} height={boardHeight} />
      <View style={styles.footer}>
        {hasError ? (
          <RunText variant="caption" tone="neutral">
            {t('tasks.spatial-span.answerHint')}
          </RunText>
        ) : (
          <ProgressDots
            dotCount={sequence.length}
            filledCount={phase === 'recall' ? trials.length : shownCount}
          />
        )}
      </View>
    </DrillLayout>
  );
}

const EXAMPLE_SIZE = { width: 248, height: 116 };
const EXAMPLE_BLOCK_SIZE = 36;
const EXAMPLE_SEQUENCE: readonly Point[] = [
  { x: 30, y: 84 },
  { x: 112, y: 24 },
  { x: 204, y: 88 },
];
const EXAMPLE_IDLE_CENTERS: readonly Point[] = [
  { x: 24, y: 22 },
  { x: 118, y: 96 },
  { x: 224, y: 28 },
];

/** The numbers are the order of presentation, and the arrows the order of the answer. */
function SpanExample({ direction }: { direction: SpanDirection }) {
  const answer = direction === 'forward' ? EXAMPLE_SEQUENCE : [...EXAMPLE_SEQUENCE].reverse();
  return (
    <View style={EXAMPLE_SIZE}>
      <SequencePath {...EXAMPLE_SIZE} points={answer} />
      {[...EXAMPLE_SEQUENCE, ...EXAMPLE_IDLE_CENTERS].map((center, index) => (
        <View key={index} style={createBlockFrame(center, EXAMPLE_BLOCK_SIZE)}>
          {index < EXAMPLE_SEQUENCE.length ? (
            <Block size={EXAMPLE_BLOCK_SIZE} appearance="lit" order={index + 1} />
          ) : (
            <Block size={EXAMPLE_BLOCK_SIZE} appearance="idle" />
          )}
        </View>
      ))}
    </View>
  );
}

export const spatialSpanModule = defineDrillModule({
  task: spatialSpanTask,
  View: SpanView,
  Example: () => <SpanExample direction="forward" />,
});

export const reverseSpatialSpanModule = defineDrillModule({
  task: reverseSpatialSpanTask,
  View: SpanView,
  Example: () => <SpanExample direction="reverse" />,
});

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.94 }] },
  footer: { height: FOOTER_HEIGHT, justifyContent: 'center' },
});
