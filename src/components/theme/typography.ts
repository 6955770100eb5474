import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { TextStyle } from 'react-native';

import type { Language } from '@/domain/records';

export const FONT_SOURCES = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold };

export const FONT_FAMILIES = {
  500: 'Manrope_500Medium',
  700: 'Manrope_700Bold',
  800: 'Manrope_800ExtraBold',
} as const;

const TYPE_SCALE = {
  display: { size: 44, weight: 800 },
  title: { size: 28, weight: 800 },
  heading: { size: 22, weight: 800 },
  subheading: { size: 17, weight: 700 },
  bodyStrong: { size: 15, weight: 700 },
  body: { size: 15, weight: 500 },
  captionStrong: { size: 13, weight: 700 },
  caption: { size: 13, weight: 500 },
  label: { size: 12, weight: 800 },
  micro: { size: 11, weight: 700 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
export type Typography = Record<TextVariant, TextStyle>;

/** Manrope has no Chinese glyphs, so Chinese takes the system font and taller lines. */
function createTextStyle(variant: TextVariant, language: Language): TextStyle {
  const { size, weight } = TYPE_SCALE[variant];
  const lineHeightRatio = size >= 22 ? 1.25 : language === 'zh' ? 1.55 : 1.42;
  return {
    fontSize: size,
    lineHeight: Math.round(size * lineHeightRatio),
    ...(language === 'zh'
      ? { fontWeight: weight === 500 ? '400' : '700' }
      : { fontFamily: FONT_FAMILIES[weight] }),
    ...(variant === 'label' && { letterSpacing: 0.9, textTransform: 'uppercase' }),
  };
}

function createTypography(language: Language): Typography {
  const variants = Object.keys(TYPE_SCALE) as TextVariant[];
  const entries = variants.map((variant) => [variant, createTextStyle(variant, language)]);
  return Object.fromEntries(entries) as Typography;
}

export const TYPOGRAPHY: Record<Language, Typography> = {
  en: createTypography('en'),
  zh: createTypography('zh'),
};
