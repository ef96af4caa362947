import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Palette } from '@/constants/tokens';
import { useSetting } from '@/lib/stores/settings';

const AppearanceContext = createContext({ palette: palettes.light, textScale: 1 });

export function AppearanceProvider({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const textScale = useSetting('textScale');
  const appearance = useMemo(() => ({ palette, textScale }), [palette, textScale]);
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

export const useAppearance = () => use(AppearanceContext);
export const usePalette = () => useAppearance().palette;

/** Makes a hook for styles that depend on the palette. Each sheet is built once, on first use. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
