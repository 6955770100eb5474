import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/headers';
import { Screen } from '@/components/Screen';
import { useLanguage } from '@/components/theme';
import { findDrill } from '@/content/drills';
import { getFirstDate, hasEnded, type RangeDayCount } from '@/domain/progress';
import { formatDate } from '@/i18n/format';
import { useTime } from '@/state/AppProvider';
import { useFocusedData } from '@/state/useFocusedData';

import { DrillFilterSheet } from './DrillFilterSheet';
import { FilterBar } from './FilterBar';
import { NoHistory } from './placeholders';
import { ProgressContent } from './ProgressContent';

const DEFAULT_DAY_COUNT = 30;

/** The drill filter starts at the `drill` route parameter, and follows each later link. */
function useDrillFilter() {
  const linkedDrillId = findDrill(useLocalSearchParams<{ drill?: string }>().drill)?.id;
  const [drillId, setDrillId] = useState(linkedDrillId);
  const [appliedDrillId, setAppliedDrillId] = useState(linkedDrillId);
  if (linkedDrillId !== appliedDrillId) {
    setAppliedDrillId(linkedDrillId);
    if (linkedDrillId) setDrillId(linkedDrillId);
  }
  return [drillId, setDrillId] as const;
}

export function ProgressScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTime((state) => state.today);
  const history = useFocusedData((state) => state.history);
  const currentGoalMin = useFocusedData((state) => state.settings.dailyGoalMin);
  const [drillId, setDrillId] = useDrillFilter();
  const [dayCount, setDayCount] = useState<RangeDayCount>(DEFAULT_DAY_COUNT);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useMemo(
    () => ({ today, dayCount, drillId, currentGoalMin }),
    [today, dayCount, drillId, currentGoalMin],
  );
  const caption = [getFirstDate(today, dayCount), today]
    .map((date) => formatDate(date, language, 'short'))
    .join(' – ');

  return (
    <>
      {/* The key returns the scroll position to the top when the drill changes. */}
      <Screen
        key={drillId}
        testID="progress-screen"
        isTab
        header={<TabHeader title={t('common.tabs.progress')} caption={caption} />}
      >
        <FilterBar
          drillId={drillId}
          dayCount={dayCount}
          onOpenDrillFilter={() => setIsSheetOpen(true)}
          onSelectDayCount={setDayCount}
        />
        {drillId || history.sessions.some(hasEnded) ? (
          <ProgressContent history={history} query={query} onSelectDrill={setDrillId} />
        ) : (
          <NoHistory />
        )}
      </Screen>
      <DrillFilterSheet
        isOpen={isSheetOpen}
        drillId={drillId}
        onSelect={setDrillId}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
