import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { SPACING } from './theme';

interface EmptyStateProps {
  picture: ReactNode;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function EmptyState({ picture, message, actionLabel, onAction }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {picture}
      <AppText variant="subheading" isCentered>
        {message}
      </AppText>
      <Button emphasis="tinted" label={actionLabel} onPress={onAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.lg },
});
