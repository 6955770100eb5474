import { useTranslation } from 'react-i18next';

import { RipplePicture } from '@/components/artwork/RipplePicture';
import { Button } from '@/components/Button';
import { SaveFailureNotice } from '@/components/SaveFailureNotice';
import { MIN_COUNTED_ABANDONED_SEC } from '@/domain/dayLog';

import { Panel } from './Panel';

interface PausePanelProps {
  onResume: () => void;
  onQuit: () => void;
}

export function PausePanel({ onResume, onQuit }: PausePanelProps) {
  const { t } = useTranslation();
  return (
    <Panel
      testID="pause-panel"
      picture={<RipplePicture icon="pause" />}
      title={t('run.paused.title')}
      body={t('run.paused.body')}
      notice={<SaveFailureNotice />}
    >
      <Button
        testID="resume-button"
        icon="play"
        label={t('run.paused.resume')}
        onPress={onResume}
      />
      <Button emphasis="plain" label={t('run.quit')} onPress={onQuit} />
    </Panel>
  );
}

export function QuitPanel({ activeMs, onResume, onQuit }: PausePanelProps & { activeMs: number }) {
  const { t } = useTranslation();
  const isCounted = activeMs >= MIN_COUNTED_ABANDONED_SEC * 1000;
  return (
    <Panel
      testID="quit-panel"
      picture={<RipplePicture icon="exit-outline" />}
      title={t('run.quitConfirmation.title')}
      body={t(`run.quitConfirmation.${isCounted ? 'countedBody' : 'uncountedBody'}`)}
    >
      <Button
        testID="resume-button"
        label={t('run.quitConfirmation.keepGoing')}
        onPress={onResume}
      />
      <Button
        testID="confirm-quit-button"
        emphasis="tinted"
        tone="destructive"
        label={t('run.quit')}
        onPress={onQuit}
      />
    </Panel>
  );
}

export function TimeUpPanel() {
  const { t } = useTranslation();
  return (
    <Panel
      testID="time-up-panel"
      picture={<RipplePicture icon="checkmark" tone="positive" />}
      title={t('run.timeUp')}
    />
  );
}
