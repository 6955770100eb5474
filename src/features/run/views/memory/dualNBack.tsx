import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { RUN_COLORS, SPACING } from '@/components/theme';
import { createRange } from '@/domain/arrays';
import { dualNBackTask, getLetter, type NBackState } from '@/domain/drills/memory/dualNBack';
import { CHANNELS, type Channel } from '@/domain/drills/memory/nBackSequence';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { FixationMark, RoundScorePill, StatusPill } from '../../parts/marks';
import { ResponseButton, ResponseRow } from '../../parts/ResponseButton';
import { RunText, StimulusText } from '../../parts/RunText';

const CENTER_CELL_INDEX = 4;
const CHANNEL_ICONS: Record<Channel, IconName> = {
  position: 'grid-outline',
  letter: 'text-outline',
};
/** The height of the status pill, the hint and the gaps between the parts. */
const FIXED_HEIGHT = 116;

interface GridProps {
  size: number;
  /** The lit position in 0–7, which skips the centre cell. */
  position?: number;
  letter?: string;
}

function Grid({ size, position, letter }: GridProps) {
  const { t } = useTranslation();
  const cellSize = size * 0.31;
  const litIndex =
    position !== undefined && position >= CENTER_CELL_INDEX ? position + 1 : position;
  return (
    <View style={{ width: size, height: size }}>
      {createRange(9).map((index) => {
        const row = Math.floor(index / 3);
        const column = index % 3;
        const frame = {
          width: cellSize,
          height: cellSize,
          borderRadius: cellSize * 0.22,
          top: (row * (size - cellSize)) / 2,
          left: (column * (size - cellSize)) / 2,
        };
        if (index === CENTER_CELL_INDEX) {
          return (
            <View key={index} style={[styles.cell, frame]}>
              <FixationMark />
            </View>
          );
        }
        if (index !== litIndex)
          return <View key={index} style={[styles.cell, styles.unlit, frame]} />;
        const cellLabel = t('tasks.dual-n-back.cellLabel', { row: row + 1, column: column + 1 });
        return (
          <View
            key={index}
            testID="stimulus"
            accessible
            role="img"
            aria-label={letter ? `${cellLabel}, ${letter}` : cellLabel}
            style={[styles.cell, styles.lit, frame]}
          >
            {letter !== undefined && (
              <StimulusText size={cellSize * 0.5} color={RUN_COLORS.inverseText} isNumeric>
                {letter}
              </StimulusText>
            )}
          </View>
        );
      })}
    </View>
  );
}

function ChannelButton({
  state,
  channel,
  height,
}: {
  state: NBackState;
  channel: Channel;
  height: number;
}) {
  const { t } = useTranslation();
  const label = t(`tasks.dual-n-back.channels.${channel}`);
  const outcome = state.outcomes[channel];
  const tone = outcome && (outcome === 'hit' ? 'positive' : 'caution');
  const icon = outcome ? (outcome === 'hit' ? 'checkmark' : 'close') : CHANNEL_ICONS[channel];
  return (
    <ResponseButton
      value={channel}
      label={label}
      height={height}
      icon={<Icon name={icon} size={22} tone={tone} />}
      style={
        outcome && { borderColor: outcome === 'hit' ? RUN_COLORS.correct : RUN_COLORS.incorrect }
      }
    >
      <RunText variant="subheading">{label}</RunText>
      {state.missedChannels.includes(channel) && (
        <RunText variant="captionStrong" tone="caution" style={styles.missed}>
          {t('tasks.dual-n-back.missed')}
        </RunText>
      )}
    </ResponseButton>
  );
}

function DualNBackView({ state, variant, area }: DrillViewProps<NBackState>) {
  const { t } = useTranslation();
  const { phase, n } = state;
  const buttonHeight = Math.min(110, area.height * 0.18);
  const gridSize = Math.min(area.width - SPACING.xxl, area.height - buttonHeight - FIXED_HEIGHT);
  const depth = t('tasks.dual-n-back.depth', { n });
  return (
    <DrillLayout
      hint={t('tasks.dual-n-back.hint', { count: n })}
      controls={
        <ResponseRow>
          {CHANNELS.map((channel) => (
            <ChannelButton key={channel} state={state} channel={channel} height={buttonHeight} />
          ))}
        </ResponseRow>
      }
    >
      {phase === 'summary' ? (
        <RoundScorePill trials={state.trials} />
      ) : (
        <StatusPill
          tone="memory"
          text={phase === 'leadIn' ? `${t('tasks.dual-n-back.newBlock')} · ${depth}` : depth}
        />
      )}
      <Grid
        size={gridSize}
        position={phase === 'stimulus' ? state.sequences.position[state.stepIndex] : undefined}
        letter={variant === 'spoken' ? undefined : getLetter(state)}
      />
    </DrillLayout>
  );
}

function DualNBackExample() {
  return (
    <View style={styles.example}>
      <Grid size={92} position={2} letter="K" />
      <Icon name="arrow-forward" tone="neutral" />
      <Grid size={92} position={2} letter="R" />
    </View>
  );
}

export const dualNBackModule = defineDrillModule({
  task: dualNBackTask,
  View: DualNBackView,
  Example: DualNBackExample,
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  unlit: { backgroundColor: RUN_COLORS.surface },
  lit: { backgroundColor: RUN_COLORS.memory },
  missed: { position: 'absolute', bottom: SPACING.xs, left: 0, right: 0 },
  example: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
