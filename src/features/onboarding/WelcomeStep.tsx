import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Lake } from '@/components/artwork/Lake';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { LAKE_OVERLAY_COLORS, SPACING } from '@/components/theme';

import { LanguageChips } from './LanguageChips';

export function WelcomeStep({ onAgree }: { onAgree: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      testID="welcome-step"
      footer={
        <Button testID="agree-button" label={t('onboarding.welcome.agree')} onPress={onAgree} />
      }
    >
      <View style={styles.languageSwitch}>
        <LanguageChips />
      </View>
      <Lake
        slot="morning"
        skyContent={
          <AppText
            role="heading"
            variant="title"
            color={LAKE_OVERLAY_COLORS.text}
            isCentered
            style={styles.title}
          >
            {t('onboarding.welcome.title')}
          </AppText>
        }
      />
      <Card>
        <View style={styles.line}>
          <Icon name="information-circle-outline" tone="brand" size={22} />
          <AppText role="heading" variant="subheading" style={styles.lineText}>
            {t('common.disclaimer.title')}
          </AppText>
        </View>
        <AppText>{t('common.disclaimer.body')}</AppText>
      </Card>
      <Card>
        <View style={styles.line}>
          <Icon name="timer-outline" tone="brand" size={22} />
          <AppText style={styles.lineText}>{t('onboarding.welcome.body')}</AppText>
        </View>
        <View style={styles.line}>
          <Icon name="lock-closed-outline" tone="brand" size={22} />
          <AppText style={styles.lineText}>{t('onboarding.welcome.privacy')}</AppText>
        </View>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languageSwitch: { alignItems: 'flex-end' },
  title: { marginTop: SPACING.md, marginBottom: SPACING.xxl },
  line: { flexDirection: 'row', gap: SPACING.md },
  lineText: { flex: 1 },
});
