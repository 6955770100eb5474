import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { getItem } from '@/domain/arrays';
import type { Drill } from '@/domain/drill';
import type { Session } from '@/domain/records';
import { listChartedFigures } from '@/domain/series';

import { FigureChart } from './FigureChart';

interface SessionChartsProps {
  drill: Drill;
  /** At least two completed sessions, in start order. */
  sessions: readonly Session[];
  nextLevel: number;
}

/** A drill's line charts. They share one selected session, which is the latest until a tap. */
export function SessionCharts(props: SessionChartsProps) {
  const { sessions } = props;
  const { t } = useTranslation();
  const figures = useMemo(() => listChartedFigures(sessions), [sessions]);
  const [selectedId, setSelectedId] = useState<string>();
  const foundIndex = sessions.findIndex((session) => session.id === selectedId);
  return (
    <>
      <AppText variant="caption" tone="neutral" isCentered>
        {t('progress.charts.hint')}
      </AppText>
      {figures.map((figure) => (
        <FigureChart
          key={figure}
          {...props}
          figure={figure}
          selectedIndex={foundIndex < 0 ? sessions.length - 1 : foundIndex}
          onSelect={(index) => setSelectedId(getItem(sessions, index).id)}
        />
      ))}
    </>
  );
}
