import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { SOUNDS, type Sound } from '@/domain/records';
import { useServices } from '@/state/AppProvider';

import { useSoundLoop } from './useSoundLoop';

const SOUND_ICONS: Record<Sound, IconName> = {
  off: 'volume-mute-outline',
  pink: 'pulse-outline',
  white: 'radio-outline',
  rain: 'rainy-outline',
  cafe: 'cafe-outline',
};

interface SoundPickerProps {
  title: string;
  sound: Sound;
  onSelect: (sound: Sound) => void;
  leading?: ReactNode;
}

/** A row that opens the sound sheet. A tapped sound plays as a preview until the sheet closes. */
export function SoundPicker({ title, sound, onSelect, leading }: SoundPickerProps) {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [isPreviewing, setIsPreviewing] = useState(false);

  useSoundLoop(sound, isOpen && isPreviewing);
  useEffect(() => lifecycle.addListener('interruption', () => setIsPreviewing(false)), [lifecycle]);

  function openSheet() {
    setIsPreviewing(false);
    setIsOpen(true);
  }

  function selectSound(selectedSound: Sound) {
    onSelect(selectedSound);
    setIsPreviewing(true);
  }

  return (
    <>
      <ListRow
        testID="sound-row"
        title={title}
        value={t(`common.sounds.${sound}`)}
        leading={leading}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <AppText variant="caption" tone="neutral">
          {t('common.soundNote')}
        </AppText>
        <View role="radiogroup" aria-label={title}>
          {SOUNDS.map((option) => (
            <RadioRow
              key={option}
              testID={`sound-${option}`}
              title={t(`common.sounds.${option}`)}
              leading={<IconBadge name={SOUND_ICONS[option]} size={40} />}
              isSelected={option === sound}
              onPress={() => selectSound(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
