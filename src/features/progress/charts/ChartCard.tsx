import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { createStylesHook, RADIUS, SPACING } from '@/components/theme';

import { Legend, type LegendEntry } from './Legend';

interface ChartCardProps {
  /** Prefixes the testIDs `-value`, `-caption`, `-earlier`, `-later` and `-chart`. */
  id: string;
  title: string;
  /** The whole chart in words, for screen readers. */
  summary: string;
  selectedValue: string;
  selectedCaption: string;
  selectedIndex: number;
  indexCount: number;
  /** Returns the possibly fractional index at a horizontal position in the chart. */
  getIndexAt: (x: number) => number;
  onSelect: (index: number) => void;
  legend: readonly LegendEntry[];
  children: ReactNode;
}

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A chart with one selected item, which a tap, two buttons or a screen reader's swipe moves. */
export function ChartCard(props: ChartCardProps) {
  const { id, title, selectedValue, selectedCaption, selectedIndex } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const lastIndex = props.indexCount - 1;

  function selectNearest(index: number) {
    props.onSelect(Math.max(0, Math.min(Math.round(index), lastIndex)));
  }

  return (
    <Card>
      <View>
        <View style={styles.header}>
          <View accessible style={styles.heading}>
            <AppText variant="captionStrong" tone="neutral">
              {title}
            </AppText>
            <AppText testID={`${id}-value`} variant="heading">
              {selectedValue}
            </AppText>
          </View>
          <IconButton
            testID={`${id}-earlier`}
            icon="chevron-back"
            label={t('progress.charts.earlier', { title })}
            disabled={selectedIndex === 0}
            onPress={() => selectNearest(selectedIndex - 1)}
            style={styles.stepButton}
          />
          <IconButton
            testID={`${id}-later`}
            icon="chevron-forward"
            label={t('progress.charts.later', { title })}
            disabled={selectedIndex === lastIndex}
            onPress={() => selectNearest(selectedIndex + 1)}
            style={styles.stepButton}
          />
        </View>
        <AppText testID={`${id}-caption`} variant="caption" tone="neutral">
          {selectedCaption}
        </AppText>
      </View>
      <View
        testID={`${id}-chart`}
        accessible
        accessibilityRole="adjustable"
        aria-label={props.summary}
        aria-valuetext={`${selectedValue}, ${selectedCaption}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectNearest(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        // A scroll terminates the responder without a release, so it selects nothing.
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          selectNearest(props.getIndexAt(nativeEvent.locationX))
        }
      >
        <View style={styles.plot}>{props.children}</View>
      </View>
      <Legend entries={props.legend} />
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  heading: { flex: 1 },
  stepButton: { borderRadius: RADIUS.full, backgroundColor: palette.inset },
  // `locationX` is relative to the touched view, which must therefore never be a label or a mark.
  plot: { pointerEvents: 'none' },
}));
