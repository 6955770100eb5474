import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { SPACING, type ToneName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** A compact action inside a card or a notice. */
export function TextLink({
  label,
  tone = 'brand',
  ...touchableProps
}: TouchableProps & { label: string; tone?: ToneName }) {
  return (
    <Touchable {...touchableProps} style={styles.link}>
      <AppText variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginBottom: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
