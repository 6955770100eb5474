import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { SPACING, type ToneName } from './theme';

const MAX_FONT_SCALE = 1.3;

export function TabHeader({ title, caption }: { title: string; caption?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        {caption !== undefined && (
          <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </AppText>
        )}
        <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
      </View>
      <IconButton
        testID="settings-button"
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

interface BackHeaderProps {
  title: string;
  label?: string;
  labelTone?: ToneName;
}

export function BackHeader({ title, label, labelTone = 'neutral' }: BackHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        testID="back-button"
        icon="chevron-back"
        label={t('common.back')}
        onPress={navigateBack}
      />
      <View style={styles.text}>
        {label !== undefined && (
          <AppText variant="label" tone={labelTone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </AppText>
        )}
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 54 },
  text: { flex: 1 },
});
