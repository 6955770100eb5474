import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/components/theme';

interface PanelProps {
  testID: string;
  picture: ReactNode;
  title: string;
  body?: string;
  /** Shown below the text. */
  notice?: ReactNode;
  /** The buttons, pinned under the thumbs. */
  children?: ReactNode;
}

/** What the run screen shows instead of the drill view. */
export function Panel({ testID, picture, title, body, notice, children }: PanelProps) {
  return (
    <View testID={testID} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        {picture}
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {body !== undefined && (
          <AppText tone="neutral" isCentered>
            {body}
          </AppText>
        )}
        {notice}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACING.sm },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.sm },
});
