import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/Icon';
import { RUN_COLORS } from '@/components/theme';
import type { ChoiceState } from '@/domain/drills/inhibition/choiceTask';
import { DIRECTIONS, flankerTask, type FlankerStimulus } from '@/domain/drills/inhibition/flanker';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { ResponseButton, ResponseRow } from '../../parts/ResponseButton';
import { ChoiceStage, computeButtonHeight } from './ChoiceStage';

const ARROW_PITCH = 48;
const ROW_WIDTH = 5 * ARROW_PITCH;
const ROW_HEIGHT = 56;
const VERTICAL_OFFSET = 36;

function ArrowRow(
  props: Pick<FlankerStimulus, 'target' | 'flankers'> & { isTargetCircled?: boolean },
) {
  const { target, flankers } = props;
  return (
    <Svg width={ROW_WIDTH} height={ROW_HEIGHT}>
      {[flankers, flankers, target, flankers, flankers].map((direction, index) => {
        const stepX = direction === 'right' ? 16 : -16;
        const startX = (index + 0.5) * ARROW_PITCH - stepX / 2;
        return (
          <Path
            key={index}
            d={`M${startX} 12l${stepX} 16l${-stepX} 16`}
            fill="none"
            stroke={RUN_COLORS.text}
            strokeWidth={6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
      {props.isTargetCircled && (
        <Circle
          cx={ROW_WIDTH / 2}
          cy={ROW_HEIGHT / 2}
          r={26}
          fill="none"
          stroke={RUN_COLORS.inhibition}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

function FlankerView({ state, area }: DrillViewProps<ChoiceState<FlankerStimulus>>) {
  const { t } = useTranslation();
  const { target, flankers, isAboveCenter } = state.stimulus;
  const stimulusLabel = t('tasks.flanker.stimulusLabel', {
    target: t(`tasks.flanker.directions.${target}`),
    flankers: t(`tasks.flanker.directions.${flankers}`),
  });
  return (
    <DrillLayout
      hint={t('tasks.flanker.hint')}
      controls={
        <ResponseRow>
          {DIRECTIONS.map((direction) => (
            <ResponseButton
              key={direction}
              value={direction}
              label={t(`tasks.flanker.directions.${direction}`)}
              icon={
                <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} size={24} />
              }
              height={computeButtonHeight(area.height)}
              style={direction === 'right' && { flexDirection: 'row-reverse' }}
            />
          ))}
        </ResponseRow>
      }
    >
      <ChoiceStage state={state} stimulusLabel={stimulusLabel}>
        <View style={{ top: isAboveCenter ? -VERTICAL_OFFSET : VERTICAL_OFFSET }}>
          <ArrowRow target={target} flankers={flankers} />
        </View>
      </ChoiceStage>
    </DrillLayout>
  );
}

function FlankerExample() {
  return <ArrowRow target="right" flankers="left" isTargetCircled />;
}

export const flankerModule = defineDrillModule({
  task: flankerTask,
  View: FlankerView,
  Example: FlankerExample,
});
