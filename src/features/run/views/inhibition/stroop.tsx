import { useTranslation } from 'react-i18next';

import { RUN_COLORS } from '@/components/theme';
import type { ChoiceState } from '@/domain/drills/inhibition/choiceTask';
import { STROOP_COLORS, stroopTask, type StroopStimulus } from '@/domain/drills/inhibition/stroop';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { ResponseButton, ResponseRow } from '../../parts/ResponseButton';
import { StimulusText } from '../../parts/RunText';
import { ChoiceStage, computeButtonHeight } from './ChoiceStage';

const BUTTON_ROWS = [STROOP_COLORS.slice(0, 2), STROOP_COLORS.slice(2)];

function ColorWord({ word, ink, size }: Pick<StroopStimulus, 'word' | 'ink'> & { size: number }) {
  const { t } = useTranslation();
  const text = t(`tasks.stroop.colors.${word}`).toUpperCase();
  // A one-character Chinese word is enlarged to a comparable area of ink.
  return (
    <StimulusText size={text.length === 1 ? size * 1.5 : size} color={RUN_COLORS.inks[ink]}>
      {text}
    </StimulusText>
  );
}

function StroopView({ state, area }: DrillViewProps<ChoiceState<StroopStimulus>>) {
  const { t } = useTranslation();
  const { word, ink } = state.stimulus;
  const stimulusLabel = t('tasks.stroop.stimulusLabel', {
    word: t(`tasks.stroop.colors.${word}`),
    ink: t(`tasks.stroop.colors.${ink}`),
  });
  return (
    <DrillLayout
      hint={t('tasks.stroop.hint')}
      controls={BUTTON_ROWS.map((colors) => (
        <ResponseRow key={colors[0]}>
          {colors.map((color) => (
            <ResponseButton
              key={color}
              value={color}
              label={t(`tasks.stroop.colors.${color}`)}
              height={computeButtonHeight(area.height) * 0.7}
            />
          ))}
        </ResponseRow>
      ))}
    >
      <ChoiceStage state={state} stimulusLabel={stimulusLabel}>
        <ColorWord word={word} ink={ink} size={Math.min(64, area.width / 5.2)} />
      </ChoiceStage>
    </DrillLayout>
  );
}

function StroopExample() {
  return <ColorWord word="red" ink="blue" size={44} />;
}

export const stroopModule = defineDrillModule({
  task: stroopTask,
  View: StroopView,
  Example: StroopExample,
});
