import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/Icon';
import { RADIUS, RUN_COLORS, SPACING, usePalette, type ToneName } from '@/components/theme';
import type { ScoredTrial } from '@/domain/records';
import { countCorrect } from '@/domain/scoring';

import { RunText } from './RunText';

export function FixationMark() {
  return (
    <Svg width={16} height={16}>
      <Path
        d="M8 1v14M1 8h14"
        stroke={RUN_COLORS.secondaryText}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const OUTCOME_ICONS = {
  correct: 'checkmark',
  incorrect: 'close',
  anticipation: 'hand-left-outline',
  timeout: 'time-outline',
} as const satisfies Record<string, IconName>;

/** Feedback that differs in shape as well as colour. Only an error has a caption. */
export function FeedbackMark({ outcome }: { outcome: keyof typeof OUTCOME_ICONS }) {
  const { t } = useTranslation();
  const label = t(`run.outcomes.${outcome}`);
  const tone = outcome === 'correct' ? 'positive' : 'caution';
  return (
    <View
      testID={`feedback-${outcome}`}
      accessible
      role="img"
      aria-label={label}
      style={styles.feedback}
    >
      <Icon name={OUTCOME_ICONS[outcome]} size={40} tone={tone} />
      {outcome !== 'correct' && (
        <RunText variant="captionStrong" tone={tone} style={styles.caption}>
          {label}
        </RunText>
      )}
    </View>
  );
}

interface StatusPillProps {
  text: string;
  tone: ToneName;
  icon?: IconName;
}

/** A short status above a field: the current instruction, or the score of a round. */
export function StatusPill({ text, tone, icon }: StatusPillProps) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View
      testID="status-pill"
      accessible
      aria-live="polite"
      style={[styles.pill, { backgroundColor }]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <RunText variant="bodyStrong" tone={tone} numberOfLines={1} style={styles.pillText}>
        {text}
      </RunText>
    </View>
  );
}

export function RoundScorePill({ trials }: { trials: readonly ScoredTrial[] }) {
  const { t } = useTranslation();
  const correctCount = countCorrect(trials);
  const text = t('run.roundScore', { correctCount, trialCount: trials.length });
  return correctCount === trials.length ? (
    <StatusPill text={text} tone="positive" icon="checkmark" />
  ) : (
    <StatusPill text={text} tone="neutral" />
  );
}

const styles = StyleSheet.create({
  feedback: { width: 160, alignItems: 'center' },
  caption: { position: 'absolute', top: 44, width: '100%' },
  pill: {
    height: 38,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  pillText: { flexShrink: 1 },
});
