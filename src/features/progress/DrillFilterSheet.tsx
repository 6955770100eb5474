import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DrillTile } from '@/components/artwork/DrillTile';
import { IconBadge } from '@/components/IconBadge';
import { RadioRow } from '@/components/RadioRow';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import { DRILLS } from '@/content/drills';
import { PILLARS, type DrillId } from '@/domain/drill';

const TILE_SIZE = 40;

interface DrillFilterSheetProps {
  isOpen: boolean;
  /** Undefined selects all drills. */
  drillId: DrillId | undefined;
  onSelect: (drillId: DrillId | undefined) => void;
  onClose: () => void;
}

export function DrillFilterSheet({ isOpen, drillId, onSelect, onClose }: DrillFilterSheetProps) {
  const { t } = useTranslation();
  const title = t('progress.filterTitle');

  function selectDrill(selectedId: DrillId | undefined) {
    onSelect(selectedId);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <RadioRow
          testID="filter-all"
          title={t('progress.allDrills')}
          leading={<IconBadge name="grid" size={TILE_SIZE} />}
          isSelected={drillId === undefined}
          onPress={() => selectDrill(undefined)}
        />
        {PILLARS.map((pillar) => (
          <Fragment key={pillar}>
            <SectionLabel title={t(`drills.pillars.${pillar}`)} tone={pillar} />
            {DRILLS.filter((drill) => drill.pillar === pillar).map(({ id }) => (
              <RadioRow
                key={id}
                testID={`filter-${id}`}
                title={t(`drills.names.${id}`)}
                leading={<DrillTile drillId={id} size={TILE_SIZE} />}
                isSelected={id === drillId}
                onPress={() => selectDrill(id)}
              />
            ))}
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}
