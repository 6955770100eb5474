import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { TabHeader } from '@/components/headers';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { DRILLS } from '@/content/drills';
import { isScoredDrill, PILLARS, type Drill } from '@/domain/drill';
import { findLatestCompleted } from '@/domain/history';
import { formatAccuracy } from '@/i18n/format';
import { useFocusedData } from '@/state/useFocusedData';

import { DrillRow } from './DrillRow';

export function DrillsScreen() {
  const { t } = useTranslation();
  const history = useFocusedData((state) => state.history);

  function formatLastScore(drill: Drill): string | null {
    const latest = findLatestCompleted(history, drill.id);
    if (!latest) return null;
    if (!isScoredDrill(drill))
      return t('common.minutes', { value: Math.floor(latest.activeSec / 60) });
    return latest.accuracy === null ? null : formatAccuracy(latest.accuracy);
  }

  const caption = t('drills.summary', { drillCount: DRILLS.length, pillarCount: PILLARS.length });
  return (
    <Screen
      testID="drills-screen"
      isTab
      header={<TabHeader title={t('common.tabs.drills')} caption={caption} />}
    >
      {PILLARS.map((pillar) => (
        <Fragment key={pillar}>
          <SectionLabel title={t(`drills.pillars.${pillar}`)} tone={pillar} />
          <Card isList>
            {DRILLS.filter((drill) => drill.pillar === pillar).map((drill) => (
              <DrillRow
                key={drill.id}
                drillId={drill.id}
                subtitle={t('common.minuteRange', { min: drill.minMin, max: drill.maxMin })}
                score={formatLastScore(drill)}
                testIdPrefix="drill"
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}
