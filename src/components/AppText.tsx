import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, useLanguage, usePalette, type TextVariant, type ToneName } from './theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ToneName;
  /** Overrides `tone`, for text on artwork or on a filled surface. */
  color?: string;
  isCentered?: boolean;
  /** For a figure without words: Manrope with tabular digits, in both languages. */
  isNumeric?: boolean;
}

/** Large type needs less magnification than body text to stay legible. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
};

export function AppText(props: AppTextProps) {
  const { variant = 'body', tone, color, isCentered, isNumeric, style, ...textProps } = props;
  const palette = usePalette();
  const language = useLanguage();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[
        TYPOGRAPHY[isNumeric ? 'en' : language][variant],
        { color: color ?? (tone ? palette.tones[tone].color : palette.text) },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
