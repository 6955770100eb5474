import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RUN_COLORS, SPACING } from '@/components/theme';
import { numberGridTask, type NumberGridState } from '@/domain/drills/sustained/numberGrid';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { RoundScorePill } from '../../parts/marks';
import { RunText, StimulusText } from '../../parts/RunText';
import { TouchTarget } from '../../TouchSurface';
import { CellGrid, cellStyles, computeCellSize, ErrorBadge } from './cells';

const PROMPT_HEIGHT = 96;
/** Below this cell pitch the gaps narrow, which keeps a cell at 44 points on a small phone. */
const MIN_WIDE_GAP_PITCH = 56;
const EXAMPLE_NUMBERS = [7, 2, 9, 5, 8, 3, 1, 6, 4];
const EXAMPLE_TARGET_NUMBER = 3;

type CellAppearance = 'plain' | 'highlighted' | 'error';

interface CellProps {
  number: number;
  size: number;
  appearance: CellAppearance;
}

function getCellStyle({ size, appearance }: CellProps) {
  return [
    cellStyles.cell,
    { width: size, height: size, borderRadius: size * 0.24 },
    appearance === 'highlighted' && styles.highlighted,
    appearance === 'error' && cellStyles.error,
  ];
}

function CellContent({ number, size, appearance }: CellProps) {
  const color = appearance === 'highlighted' ? RUN_COLORS.inverseText : RUN_COLORS.text;
  return (
    <>
      <StimulusText variant="subheading" size={size * 0.42} color={color} isNumeric>
        {number}
      </StimulusText>
      {appearance === 'error' && <ErrorBadge />}
    </>
  );
}

const NumberCell = memo(function NumberCell(props: CellProps) {
  return (
    <TouchTarget
      value={String(props.number)}
      label={String(props.number)}
      aria-selected={props.appearance === 'highlighted'}
      style={getCellStyle(props)}
      pressedStyle={props.appearance === 'plain' && cellStyles.pressed}
    >
      <CellContent {...props} />
    </TouchTarget>
  );
});

function Prompt({ number, isMissed }: { number: number; isMissed: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-live="polite">
      <RunText variant="label" tone={isMissed ? 'caution' : 'neutral'}>
        {t(`tasks.number-grid.${isMissed ? 'missed' : 'find'}`)}
      </RunText>
      <StimulusText
        testID="target-number"
        size={48}
        tone={isMissed ? 'caution' : 'sustained'}
        isNumeric
      >
        {number}
      </StimulusText>
    </View>
  );
}

function getAppearance(state: NumberGridState, number: number): CellAppearance {
  if (state.phase !== 'correction') return 'plain';
  if (number === state.targetNumber) return 'highlighted';
  return String(number) === state.trials.at(-1)?.response ? 'error' : 'plain';
}

function NumberGridView({ state, area }: DrillViewProps<NumberGridState>) {
  const { phase, numbers, targetNumber } = state;
  const sideLength = Math.sqrt(numbers.length);
  const gridSize = Math.min(area.width, area.height - PROMPT_HEIGHT - SPACING.lg);
  const gap = gridSize / sideLength < MIN_WIDE_GAP_PITCH ? SPACING.xs : SPACING.sm;
  const size = computeCellSize(gridSize, sideLength, gap);
  return (
    <DrillLayout>
      <View style={styles.prompt}>
        {phase === 'feedback' ? (
          <RoundScorePill trials={state.trials} />
        ) : (
          <Prompt number={targetNumber} isMissed={phase === 'correction'} />
        )}
      </View>
      <CellGrid columnCount={sideLength} gap={gap}>
        {numbers.map((number, index) => (
          <NumberCell
            key={index}
            number={number}
            size={size}
            appearance={getAppearance(state, number)}
          />
        ))}
      </CellGrid>
    </DrillLayout>
  );
}

function NumberGridExample() {
  return (
    <View style={styles.example}>
      <Prompt number={EXAMPLE_TARGET_NUMBER} isMissed={false} />
      <Icon name="arrow-forward" tone="neutral" />
      <CellGrid columnCount={3} gap={SPACING.xs}>
        {EXAMPLE_NUMBERS.map((number) => {
          const appearance = number === EXAMPLE_TARGET_NUMBER ? 'highlighted' : 'plain';
          const cell = { number, size: 34, appearance } as const;
          return (
            <View key={number} style={getCellStyle(cell)}>
              <CellContent {...cell} />
            </View>
          );
        })}
      </CellGrid>
    </View>
  );
}

export const numberGridModule = defineDrillModule({
  task: numberGridTask,
  View: NumberGridView,
  Example: NumberGridExample,
});

const styles = StyleSheet.create({
  prompt: { height: PROMPT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  highlighted: { backgroundColor: RUN_COLORS.sustained },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
});
