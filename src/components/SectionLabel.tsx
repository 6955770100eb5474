import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { SPACING, type ToneName } from './theme';

export function SectionLabel({ title, tone = 'neutral' }: { title: string; tone?: ToneName }) {
  return (
    <AppText role="heading" variant="label" tone={tone} style={styles.label}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.sm, marginHorizontal: SPACING.xs },
});
