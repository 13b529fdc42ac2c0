import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { FONTS } from './metrics';
import { dayPalette, nightPalette, type Palette } from './palettes';
import { PaletteContext } from './usePalette';

const fonts = configureFonts({ config: { fontFamily: FONTS.text, fontWeight: 'normal' } });

type PaperTheme = typeof MD3LightTheme;

function paperTheme(base: PaperTheme, palette: Palette): PaperTheme {
  const { text, inverse, card, field, muted, over, chart, scrim } = palette;
  const colors = {
    primary: text,
    onPrimary: inverse,
    surface: card,
    surfaceVariant: field,
    onSurface: text,
    onSurfaceVariant: muted,
    error: over,
    secondary: chart,
    inverseSurface: text,
    inverseOnSurface: inverse,
    inversePrimary: inverse,
    backdrop: scrim,
  };
  return { ...base, fonts, colors: { ...base.colors, ...colors } };
}

const PAPER_THEMES = {
  day: paperTheme(MD3LightTheme, dayPalette),
  night: paperTheme(MD3DarkTheme, nightPalette),
};

/** Light or dark, following the phone. */
export function Themed({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <PaletteContext value={isDark ? nightPalette : dayPalette}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={isDark ? PAPER_THEMES.night : PAPER_THEMES.day}>{children}</PaperProvider>
    </PaletteContext>
  );
}
