import { Fragment, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { TabHeader } from '@/components/headers';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/components/theme';
import type { CatalogMedal, MedalId } from '@/content/medals';
import { groupItems } from '@/domain/arrays';
import { useFocusedData } from '@/state/useFocusedData';

import { MedalGrid } from './MedalGrid';
import { MedalSheet } from './MedalSheet';
import { listMedalStatuses } from './medalStatus';
import { QUALIFYING_ACCURACY_TEXT } from './medalText';

function getFamily(medal: CatalogMedal) {
  return medal.drillId === null ? medal.ruleType : 'drills';
}

export function MedalsScreen() {
  const { t } = useTranslation();
  const history = useFocusedData((state) => state.history);
  const statuses = useMemo(() => listMedalStatuses(history), [history]);
  // The selection outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [selectedId, setSelectedId] = useState<MedalId>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = useCallback((medalId: MedalId) => {
    setSelectedId(medalId);
    setIsSheetOpen(true);
  }, []);

  const statusesByFamily = groupItems(statuses, (status) => getFamily(status.medal));
  const selectedStatus = statuses.find((status) => status.medal.id === selectedId);
  const caption = t('medals.summary', {
    earnedCount: statuses.filter((status) => status.isEarned).length,
    medalCount: statuses.length,
  });

  return (
    <Screen
      testID="medals-screen"
      isTab
      header={<TabHeader title={t('common.tabs.medals')} caption={caption} />}
    >
      {[...statusesByFamily].map(([family, familyStatuses]) => (
        <Fragment key={family}>
          <SectionLabel title={t(`medals.families.${family}`)} />
          {family === 'drills' && (
            <AppText variant="caption" tone="neutral" style={styles.note}>
              {t('medals.accuracyNote', { accuracy: QUALIFYING_ACCURACY_TEXT })}
            </AppText>
          )}
          <MedalGrid statuses={familyStatuses} onSelect={openSheet} />
        </Fragment>
      ))}
      {selectedStatus && (
        <MedalSheet
          status={selectedStatus}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -SPACING.sm, marginHorizontal: SPACING.xs },
});
