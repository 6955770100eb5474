import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { LabeledSlider } from '@/components/LabeledSlider';
import { SwitchRow } from '@/components/SwitchRow';
import { SPACING } from '@/components/theme';
import { SoundPicker } from '@/features/sound/SoundPicker';
import { useSoundLoop } from '@/features/sound/useSoundLoop';
import { useData, useHaptics, useServices } from '@/state/AppProvider';

const VOLUME_PREVIEW_MS = 1500;

/** Haptics, the default sound and its volume. A change of each is previewed. */
export function FeedbackCard() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const playHaptic = useHaptics();
  const { hapticsOn, defaultSound, volume } = useData((state) => state.settings);
  const updateSettings = useData((state) => state.updateSettings);
  const [isPreviewing, setIsPreviewing] = useState(false);

  useSoundLoop(defaultSound, isPreviewing);
  useEffect(() => {
    if (isPreviewing) return clock.startTimer(() => setIsPreviewing(false), VOLUME_PREVIEW_MS);
  }, [clock, isPreviewing, volume]);

  function toggleHaptics(isOn: boolean) {
    updateSettings({ hapticsOn: isOn });
    playHaptic('tick');
  }

  function commitVolume(percent: number) {
    updateSettings({ volume: percent / 100 });
    setIsPreviewing(true);
  }

  return (
    <Card isList>
      <SwitchRow
        testID="haptics-switch"
        title={t('settings.haptics')}
        leading={<IconBadge name="phone-portrait-outline" size={40} />}
        isOn={hapticsOn}
        onToggle={toggleHaptics}
      />
      <SoundPicker
        title={t('settings.defaultSound')}
        leading={<IconBadge name="musical-notes-outline" size={40} />}
        sound={defaultSound}
        onSelect={(sound) => updateSettings({ defaultSound: sound })}
      />
      <View style={styles.volume}>
        <LabeledSlider
          testID="volume-slider"
          label={t('settings.volume')}
          formatValue={(percent) => `${percent}%`}
          value={Math.round(volume * 100)}
          minimumValue={0}
          maximumValue={100}
          step={5}
          onCommit={commitVolume}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ volume: { paddingTop: SPACING.md } });
