import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/theme';
import type { DrillId } from '@/domain/drill';
import type { DrillRun, RunSnapshot } from '@/domain/run/drillRun';

import { ExplanationCard } from './panels/practicePanels';
import { ClockRunningContext } from './parts/useActiveTime';
import { useDrillArea } from './RunFrame';
import { TouchSurface } from './TouchSurface';
import { DRILL_MODULES } from './views';

interface DrillStageProps {
  drillId: DrillId;
  run: DrillRun<unknown>;
  snapshot: RunSnapshot<unknown>;
}

/** The drill view on its touch surface. It shrinks above an explanation, so the error stays visible. */
export function DrillStage({ drillId, run, snapshot }: DrillStageProps) {
  const { drillState, variant, errorKind, status } = snapshot;
  const { View: DrillView } = DRILL_MODULES[drillId];
  const area = useDrillArea();
  const [explanationHeight, setExplanationHeight] = useState(0);
  const scale = errorKind === null ? 1 : 1 - (explanationHeight + SPACING.md) / area.height;
  // Measuring an onset changes the snapshot but not the state, and must not draw the view again.
  const drillView = useMemo(
    () => (
      <DrillView state={drillState} variant={variant} area={area} getActiveMs={run.getActiveMs} />
    ),
    [DrillView, area, drillState, run, variant],
  );

  return (
    <>
      <View style={[styles.view, { transform: [{ scale }] }]}>
        <ClockRunningContext value={status === 'running'}>
          <TouchSurface onResponse={run.submitResponse}>{drillView}</TouchSurface>
        </ClockRunningContext>
      </View>
      {errorKind !== null && (
        <View
          style={styles.explanation}
          onLayout={({ nativeEvent }) => setExplanationHeight(nativeEvent.layout.height)}
        >
          <ExplanationCard
            key={errorKind}
            drillId={drillId}
            errorKind={errorKind}
            onDismiss={() => run.dismissExplanation()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, transformOrigin: 'top' },
  explanation: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
