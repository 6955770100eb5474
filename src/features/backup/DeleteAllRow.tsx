import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { createStylesHook, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/components/theme';
import { useData } from '@/state/AppProvider';

import { useIsExporting, useTransferReset } from './backupHooks';
import { ExportFirstRow } from './ExportRow';
import { useKeyboardVisibility } from './useKeyboardVisibility';

/** The same in both languages. */
const CONFIRMATION_WORD = 'DELETE';

function ConfirmationForm({ onConfirm }: { onConfirm: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isExporting = useIsExporting();
  const isKeyboardVisible = useKeyboardVisibility();
  const [text, setText] = useState('');
  const label = t('backup.delete.fieldLabel', { word: CONFIRMATION_WORD });
  // Above the keyboard, a small phone has room for only the field and the button.
  return (
    <>
      {!isKeyboardVisible && <AppText>{t('backup.delete.warning')}</AppText>}
      {(!isKeyboardVisible || isExporting) && <ExportFirstRow />}
      <View style={styles.field}>
        <AppText variant="captionStrong">{label}</AppText>
        <TextInput
          testID="delete-input"
          aria-label={label}
          value={text}
          onChangeText={setText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="done"
          maxFontSizeMultiplier={2}
          style={styles.input}
        />
      </View>
      <Button
        testID="confirm-delete-button"
        tone="destructive"
        label={t('backup.delete.title')}
        disabled={text.trim() !== CONFIRMATION_WORD || isExporting}
        onPress={onConfirm}
      />
    </>
  );
}

/** A row that opens the confirmation sheet. The sheet moves above the keyboard by itself. */
export function DeleteAllRow({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const deleteAllData = useData((state) => state.deleteAllData);
  const resetTransfers = useTransferReset();
  const [isOpen, setIsOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isConfirmedRef = useRef(false);

  function openSheet() {
    resetTransfers();
    setHasFailed(false);
    setIsOpen(true);
  }

  function confirmDeletion() {
    isConfirmedRef.current = true;
    setIsOpen(false);
  }

  // The deletion replaces the screen, so it starts only when the sheet's Modal has left it.
  function handleClose() {
    setIsOpen(false);
    resetTransfers();
    if (!isConfirmedRef.current) return;
    isConfirmedRef.current = false;
    deleteAllData().catch(() => setHasFailed(true));
  }

  return (
    <>
      <ListRow
        testID="delete-all-button"
        tone="destructive"
        title={t('backup.delete.title')}
        subtitle={t('backup.delete.subtitle')}
        leading={<IconBadge name="trash-outline" tone="destructive" size={40} />}
        disabled={disabled}
        onPress={openSheet}
      />
      {hasFailed && (
        <Notice
          role="alert"
          tone="destructive"
          icon="alert-circle-outline"
          title={t('backup.delete.failedTitle')}
          body={t('backup.delete.failedBody')}
        />
      )}
      <Sheet isOpen={isOpen} title={t('backup.delete.title')} onClose={handleClose}>
        <ConfirmationForm onConfirm={confirmDeletion} />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: SPACING.xs },
  input: {
    fontFamily: TYPOGRAPHY.en.subheading.fontFamily,
    fontSize: TYPOGRAPHY.en.subheading.fontSize,
    color: palette.text,
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.secondaryText,
    backgroundColor: palette.page,
  },
}));
