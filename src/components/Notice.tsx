import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RADIUS, SPACING, usePalette, type ToneName } from './theme';

interface NoticeProps extends Pick<ViewProps, 'testID' | 'role'> {
  tone: ToneName;
  icon: IconName;
  title?: string;
  body: string;
  /** An action below the text. */
  children?: ReactNode;
}

/** A tinted message: a hint, a success or a failure. */
export function Notice({ tone, icon, title, body, children, ...viewProps }: NoticeProps) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View aria-live="polite" {...viewProps} style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} tone={tone} size={22} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="subheading" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText>{body}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  content: { flex: 1, gap: 2 },
});
