import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import type { Language } from '@/domain/records';
import { useData } from '@/state/AppProvider';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

interface Theme {
  palette: Palette;
  language: Language;
}

const ThemeContext = createContext<Theme>({ palette: LIGHT_PALETTE, language: 'en' });

/** Follows the system's colour scheme, unless `isAlwaysDark`. */
export function ThemeProvider(props: { isAlwaysDark?: boolean; children: ReactNode }) {
  const isDark = useColorScheme() === 'dark' || props.isAlwaysDark;
  const language = useData((state) => state.settings.language);
  const theme = useMemo(
    () => ({ palette: isDark ? DARK_PALETTE : LIGHT_PALETTE, language }),
    [isDark, language],
  );
  return <ThemeContext value={theme}>{props.children}</ThemeContext>;
}

export function usePalette(): Palette {
  return use(ThemeContext).palette;
}

export function useLanguage(): Language {
  return use(ThemeContext).language;
}

/** Returns a hook whose style sheet is created once per palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(createStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
