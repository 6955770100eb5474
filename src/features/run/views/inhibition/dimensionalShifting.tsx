import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { RADIUS, RUN_COLORS, SPACING } from '@/components/theme';
import type { ChoiceState } from '@/domain/drills/inhibition/choiceTask';
import {
  dimensionalShiftingTask,
  REFERENCE_CARDS,
  type Card,
  type ShiftingStimulus,
  type SortRule,
} from '@/domain/drills/inhibition/dimensionalShifting';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { ResponseButton, ResponseRow } from '../../parts/ResponseButton';
import { StimulusText } from '../../parts/RunText';
import { ClockRunningContext } from '../../parts/useActiveTime';
import { ChoiceStage, computeButtonHeight } from './ChoiceStage';

const SIDES = ['left', 'right'] as const;
const CARD_SIZE = 148;
const CUE_HEIGHT = 40;

function CardShape({ card, size }: { card: Card; size: number }) {
  const fill = RUN_COLORS.inks[card.color];
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {card.shape === 'circle' ? (
        <Circle cx={50} cy={50} r={44} fill={fill} />
      ) : (
        <Path
          d="M50 12L92 84H8Z"
          fill={fill}
          stroke={fill}
          strokeWidth={10}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

function CardFace({ card, size, isMatch }: { card: Card; size: number; isMatch?: boolean }) {
  return (
    <View
      style={[
        styles.card,
        { width: size, height: size, borderRadius: size / 5 },
        isMatch && styles.match,
      ]}
    >
      <CardShape card={card} size={size * 0.62} />
    </View>
  );
}

function RuleCue({ rule, size }: { rule: SortRule; size: number }) {
  const { t } = useTranslation();
  return (
    <View testID="rule-cue" accessible aria-live="assertive" style={styles.row}>
      <Icon
        name={rule === 'color' ? 'color-palette-outline' : 'shapes-outline'}
        size={size}
        tone="inhibition"
      />
      <StimulusText size={size}>{t(`tasks.dimensional-shifting.cues.${rule}`)}</StimulusText>
    </View>
  );
}

function ShiftingView({ state, area }: DrillViewProps<ChoiceState<ShiftingStimulus>>) {
  const { t } = useTranslation();
  const { rule, card } = state.stimulus;
  const isCueShown =
    !use(ClockRunningContext) || state.phase === 'cue' || state.phase === 'stimulus';
  const buttonHeight = computeButtonHeight(area.height);
  const describeCard = ({ color, shape }: Card) =>
    t('tasks.dimensional-shifting.cardLabel', {
      color: t(`tasks.dimensional-shifting.colors.${color}`),
      shape: t(`tasks.dimensional-shifting.shapes.${shape}`),
    });

  return (
    <DrillLayout
      hint={t('tasks.dimensional-shifting.hint')}
      controls={
        <ResponseRow>
          {SIDES.map((side) => (
            <ResponseButton
              key={side}
              value={side}
              label={describeCard(REFERENCE_CARDS[side])}
              height={buttonHeight}
            >
              <CardShape card={REFERENCE_CARDS[side]} size={buttonHeight * 0.52} />
            </ResponseButton>
          ))}
        </ResponseRow>
      }
    >
      <View style={styles.cueSlot}>{isCueShown && <RuleCue rule={rule} size={28} />}</View>
      <View style={styles.cardSlot}>
        <ChoiceStage state={state} stimulusLabel={describeCard(card)}>
          <CardFace card={card} size={CARD_SIZE} />
        </ChoiceStage>
      </View>
    </DrillLayout>
  );
}

function ShiftingExample() {
  return (
    <View style={styles.example}>
      <RuleCue rule="color" size={17} />
      <View style={styles.row}>
        <CardFace card={{ color: 'blue', shape: 'triangle' }} size={64} />
        <Icon name="arrow-forward" tone="neutral" />
        <CardFace card={REFERENCE_CARDS.left} size={52} isMatch />
        <CardFace card={REFERENCE_CARDS.right} size={52} />
      </View>
    </View>
  );
}

export const dimensionalShiftingModule = defineDrillModule({
  task: dimensionalShiftingTask,
  View: ShiftingView,
  Example: ShiftingExample,
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: RUN_COLORS.border,
    backgroundColor: RUN_COLORS.surface,
  },
  match: { borderWidth: 2, borderColor: RUN_COLORS.inhibition },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  cueSlot: { height: CUE_HEIGHT, justifyContent: 'center' },
  cardSlot: { height: CARD_SIZE, justifyContent: 'center' },
  example: { alignItems: 'center', gap: SPACING.md },
});
