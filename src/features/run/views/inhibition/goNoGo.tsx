import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RUN_COLORS, SPACING } from '@/components/theme';
import type { ChoiceState } from '@/domain/drills/inhibition/choiceTask';
import { goNoGoTask, type GoNoGoStimulus } from '@/domain/drills/inhibition/goNoGo';

import { defineDrillModule, type DrillViewProps } from '../../drillModule';
import { DrillLayout } from '../../parts/DrillLayout';
import { ResponseButton, ResponseRow } from '../../parts/ResponseButton';
import { RunText } from '../../parts/RunText';
import { ChoiceStage, computeButtonHeight } from './ChoiceStage';

function Signal({ isGo, size }: { isGo: boolean; size: number }) {
  const shape = isGo
    ? { borderRadius: size / 2, backgroundColor: RUN_COLORS.sustained }
    : {
        borderRadius: size / 8,
        backgroundColor: RUN_COLORS.inhibition,
        transform: [{ scale: 0.9 }],
      };
  return <View style={{ width: size, height: size, ...shape }} />;
}

function GoNoGoView({ state, area }: DrillViewProps<ChoiceState<GoNoGoStimulus>>) {
  const { t } = useTranslation();
  const { isGo } = state.stimulus;
  return (
    <DrillLayout
      hint={t('tasks.go-no-go.hint')}
      controls={
        <ResponseRow>
          <ResponseButton
            value="go"
            label={t('tasks.go-no-go.tap')}
            height={computeButtonHeight(area.height)}
          />
        </ResponseRow>
      }
    >
      <ChoiceStage state={state} stimulusLabel={t(`tasks.go-no-go.${isGo ? 'circle' : 'square'}`)}>
        <Signal isGo={isGo} size={132} />
      </ChoiceStage>
    </DrillLayout>
  );
}

function GoNoGoExample() {
  const { t } = useTranslation();
  return (
    <View style={styles.example}>
      {[true, false].map((isGo) => (
        <View key={String(isGo)} style={styles.exampleCase}>
          <Signal isGo={isGo} size={56} />
          <RunText variant="captionStrong" tone="neutral">
            {t(`tasks.go-no-go.${isGo ? 'tap' : 'wait'}`)}
          </RunText>
        </View>
      ))}
    </View>
  );
}

export const goNoGoModule = defineDrillModule({
  task: goNoGoTask,
  View: GoNoGoView,
  Example: GoNoGoExample,
});

const styles = StyleSheet.create({
  example: { flexDirection: 'row', gap: SPACING.xxl + SPACING.lg, paddingTop: SPACING.sm },
  exampleCase: { alignItems: 'center', gap: SPACING.sm },
});
