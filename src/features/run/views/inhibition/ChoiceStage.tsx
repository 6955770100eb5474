import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceState } from '@/domain/drills/inhibition/choiceTask';

import { FeedbackMark, FixationMark } from '../../parts/marks';
import { ClockRunningContext } from '../../parts/useActiveTime';

interface ChoiceStageProps {
  state: ChoiceState<unknown>;
  stimulusLabel: string;
  children: ReactNode;
}

/** Shows the fixation mark, then `children` from the stimulus onset, then the feedback. */
export function ChoiceStage({ state, stimulusLabel, children }: ChoiceStageProps) {
  // A practice explanation refers to the stimulus, so it is shown again while the clock is stopped.
  if (!use(ClockRunningContext)) return children;
  if (state.outcome) return <FeedbackMark outcome={state.outcome} />;
  if (state.phase !== 'stimulus') return <FixationMark />;
  return (
    <View testID="stimulus" accessible role="img" aria-label={stimulusLabel}>
      {children}
    </View>
  );
}

/** The height of a single row of response buttons. */
export function computeButtonHeight(areaHeight: number): number {
  return Math.min(128, areaHeight * 0.22);
}
