import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RipplePicture } from '@/components/artwork/RipplePicture';
import { Button } from '@/components/Button';
import { getItem } from '@/domain/arrays';
import type { ClipId } from '@/domain/run/task';
import { useServices } from '@/state/AppProvider';

import { Panel } from './Panel';

interface SoundCheckPanelProps {
  clipIds: readonly ClipId[];
  onConfirm: () => void;
  onDecline: () => void;
  onClipError: () => void;
}

/** Opens a variant that needs sound, because the silent switch mutes it without any signal. */
export function SoundCheckPanel({
  clipIds,
  onConfirm,
  onDecline,
  onClipError,
}: SoundCheckPanelProps) {
  const { t } = useTranslation();
  const { audio } = useServices();
  const playNextClipRef = useRef<() => void>(null);
  const reportClipError = useEffectEvent(onClipError);

  useEffect(() => {
    const clips = audio.loadClips(clipIds, () => reportClipError());
    let playCount = 0;
    playNextClipRef.current = () => clips.playClip(getItem(clipIds, playCount++ % clipIds.length));
    playNextClipRef.current();
    return clips.release;
  }, [audio, clipIds]);

  return (
    <Panel
      testID="sound-check-panel"
      picture={<RipplePicture icon="ear-outline" tone="memory" />}
      title={t('run.soundCheck.title')}
      body={t('run.soundCheck.body')}
      notice={
        <Button
          emphasis="tinted"
          tone="memory"
          icon="volume-high"
          label={t('run.soundCheck.replay')}
          onPress={() => playNextClipRef.current?.()}
        />
      }
    >
      <Button testID="ready-button" label={t('run.soundCheck.confirm')} onPress={onConfirm} />
      <Button
        testID="decline-sound-button"
        emphasis="plain"
        label={t('run.soundCheck.decline')}
        onPress={onDecline}
      />
    </Panel>
  );
}
