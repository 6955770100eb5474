import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/components/theme';
import type { Drill } from '@/domain/drill';

export function RulesCard({ drill }: { drill: Drill }) {
  const { t } = useTranslation();
  const steps = t(`tasks.${drill.id}.steps`, { returnObjects: true });
  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="bodyStrong" tone={drill.pillar} style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  step: { flexDirection: 'row', gap: SPACING.md },
  number: { minWidth: 10 },
  text: { flex: 1 },
});
