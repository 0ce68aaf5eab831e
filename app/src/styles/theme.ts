import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightColors, type Colors } from './colors';

export const ColorsContext = createContext(lightColors);

export const useColors = () => useContext(ColorsContext);

/** A hook for a style sheet that is built once for each colour scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
