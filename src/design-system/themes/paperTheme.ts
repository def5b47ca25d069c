import mapValues from 'lodash/mapValues';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';
import { fonts } from '../tokens/typography';
import type { Theme } from './theme';

export function paperTheme({ isDark, colors }: Theme): MD3Theme {
  // Paper's Babel plugin cannot split out MD3DarkTheme, so both themes start from the default.
  const base = DefaultTheme;
  return {
    ...base,
    dark: isDark,
    mode: 'exact',
    roundness: 2,
    fonts: mapValues(base.fonts, font => ({
      ...font,
      fontFamily: fonts.semiBold,
      fontWeight: undefined,
    })) as MD3Theme['fonts'],
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      primaryContainer: colors.actionTint,
      onPrimaryContainer: colors.text,
      secondaryContainer: colors.actionTint,
      onSecondaryContainer: colors.text,
      tertiaryContainer: colors.actionTint,
      onTertiaryContainer: colors.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.textSecond,
      surfaceDisabled: colors.inset,
      onSurfaceDisabled: colors.textSecond,
      secondary: colors.action,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      outline: colors.frame,
      outlineVariant: colors.hairline,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        ...mapValues(base.colors.elevation, () => colors.card),
        level0: 'transparent',
      },
    },
  };
}
