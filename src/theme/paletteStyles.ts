import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a component's styles for both palettes, and returns the hook that picks one. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(make(lightPalette)),
    dark: StyleSheet.create(make(darkPalette)),
  };
  return function useStyles(): Styles {
    return sheets[usePalette().scheme];
  };
}
