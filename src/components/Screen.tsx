import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SaveFailureNotice } from './SaveFailureNotice';
import { createStylesHook, MAX_CONTENT_WIDTH, SPACING } from './theme';

interface ScreenProps {
  testID: string;
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** The main action, pinned above the safe area. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  isCentered?: boolean;
  children: ReactNode;
}

export function Screen({ testID, header, footer, isTab, isCentered, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentBottomInset = isTab || footer ? 0 : insets.bottom;
  return (
    <View testID={testID} style={[styles.page, { paddingTop: insets.top }]}>
      {header && <View style={[styles.column, styles.header]}>{header}</View>}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          styles.content,
          isCentered && styles.centered,
          {
            paddingTop: header ? SPACING.xs : SPACING.lg,
            paddingBottom: contentBottomInset + SPACING.xl,
          },
        ]}
      >
        <SaveFailureNotice />
        {children}
      </ScrollView>
      {footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md },
  centered: { justifyContent: 'center' },
  footer: { paddingTop: SPACING.md, gap: SPACING.sm },
}));
