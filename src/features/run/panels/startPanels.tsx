import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Ring } from '@/components/Ring';
import { RUN_COLORS } from '@/components/theme';
import { isScoredDrill } from '@/domain/drill';
import { START_COUNTDOWN_SEC } from '@/domain/run/drillRun';

import type { RunPlan } from '../runRoute';
import { WorkedExample } from '../WorkedExample';
import { Panel } from './Panel';

function usePlanTexts({ drill, level }: RunPlan) {
  const { t } = useTranslation();
  const name = t(`drills.names.${drill.id}`);
  return {
    title: t(`tasks.${drill.id}.rule`),
    body: isScoredDrill(drill) ? `${name} · ${t('common.level', { level })}` : name,
  };
}

/** The rule of a drill never played, which waits for a tap. */
export function ReadyPanel({ plan, onReady }: { plan: RunPlan; onReady: () => void }) {
  const { t } = useTranslation();
  return (
    <Panel
      testID="ready-panel"
      picture={<WorkedExample drillId={plan.drill.id} />}
      {...usePlanTexts(plan)}
    >
      <Button testID="ready-button" label={t('run.ready')} onPress={onReady} />
    </Panel>
  );
}

interface CountdownPanelProps {
  plan: RunPlan;
  countdownSec: number;
  hasClipFailed: boolean;
}

export function CountdownPanel({ plan, countdownSec, hasClipFailed }: CountdownPanelProps) {
  const { t } = useTranslation();
  const fraction = (START_COUNTDOWN_SEC - countdownSec + 1) / START_COUNTDOWN_SEC;
  return (
    <Panel
      testID="countdown-panel"
      {...usePlanTexts(plan)}
      picture={
        <View aria-live="assertive" style={styles.ring}>
          <Ring
            label={String(countdownSec)}
            fraction={fraction}
            size={120}
            strokeWidth={6}
            color={RUN_COLORS[plan.drill.pillar]}
            trackColor={RUN_COLORS.surface}
          >
            <AppText variant="display" isNumeric>
              {countdownSec}
            </AppText>
          </Ring>
        </View>
      }
      notice={
        hasClipFailed && (
          <Notice tone="caution" icon="volume-mute-outline" body={t('run.soundCheck.failure')} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ ring: { alignSelf: 'center' } });
