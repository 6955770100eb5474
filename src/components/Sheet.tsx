import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { createStylesHook, MAX_CONTENT_WIDTH, RADIUS, SPACING } from './theme';

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Called when the user dismisses the sheet, and again when it has left the screen. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet for a choice or a confirmation. It is a Modal, so a run must not use it. */
export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    if (isOpen) sheetRef.current?.show();
    else if (sheetRef.current?.isOpen()) sheetRef.current.hide();
  }, [isOpen]);

  return (
    <ActionSheet ref={sheetRef} onClose={onClose} containerStyle={styles.sheet}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          testID="sheet-close-button"
          icon="close"
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </ActionSheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  sheet: {
    maxWidth: MAX_CONTENT_WIDTH,
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  closeButton: { backgroundColor: palette.inset, borderRadius: RADIUS.full },
  content: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl, gap: SPACING.md },
}));
