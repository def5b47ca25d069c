import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from '../tokens/colors';
import { size } from '../tokens/measures';

export type Theme = { isDark: boolean; colors: Colors };

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const ThemeContext = createContext(lightTheme);

export const useTheme = () => use(ThemeContext);

/** A hook for a style sheet that depends on the theme, built once for each theme. */
export function makeStyles<
  const Styles extends Record<string, ViewStyle | TextStyle>,
>(build: (colors: Colors) => Styles) {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet =
      sheets.get(theme) ?? (StyleSheet.create(build(theme.colors)) as Styles);
    sheets.set(theme, sheet);
    return sheet;
  };
}

export const inkFrame = (colors: Colors) => ({
  borderWidth: size.frame,
  borderColor: colors.frame,
});

/** A row that carries the hairline above it. */
export const ruledRow = (colors: Colors) => ({
  minHeight: size.row + 1,
  borderTopWidth: 1,
  borderColor: colors.hairline,
});

export const solidShadow = (color: string) => ({
  boxShadow: `${size.shadow}px ${size.shadow}px 0 ${color}`,
});

/** A pressed button sinks into its shadow. */
export const sunk = {
  boxShadow: '0 0 0 transparent',
  transform: [{ translateX: size.shadow }, { translateY: size.shadow }],
} satisfies ViewStyle;
