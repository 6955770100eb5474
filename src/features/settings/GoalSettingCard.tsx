import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LabeledSlider } from '@/components/LabeledSlider';
import { findDayLog } from '@/domain/dayLog';
import { MAX_GOAL_MIN, MIN_GOAL_MIN } from '@/domain/records';
import { useData, useTime } from '@/state/AppProvider';

export function GoalSettingCard() {
  const { t } = useTranslation();
  const today = useTime((state) => state.today);
  const goalMin = useData((state) => state.settings.dailyGoalMin);
  const todayLog = useData((state) => findDayLog(state.history.dayLogs, today));
  const updateSettings = useData((state) => state.updateSettings);

  return (
    <Card style={{ gap: 0 }}>
      <LabeledSlider
        testID="goal-slider"
        label={t('common.dailyGoal')}
        formatValue={(value) => t('common.minutes', { value })}
        value={goalMin}
        minimumValue={MIN_GOAL_MIN}
        maximumValue={MAX_GOAL_MIN}
        step={1}
        onCommit={(dailyGoalMin) => updateSettings({ dailyGoalMin })}
      />
      {todayLog?.goalMet && todayLog.goalMin !== goalMin && (
        <AppText aria-live="polite" variant="caption" tone="neutral">
          {t('settings.goalStartsTomorrow')}
        </AppText>
      )}
    </Card>
  );
}
