import { Platform, type TextStyle } from 'react-native';

// A phone fills in missing scripts from its own font; a browser has to be told to.
const family = (file: string) =>
  Platform.OS === 'web' ? `${file}, system-ui, sans-serif` : file;

// One family per weight and no fontWeight: Android would swap in the system font.
export const fonts = {
  medium: family('Barlow-Medium'),
  semiBold: family('Barlow-SemiBold'),
  bold: family('Barlow-Bold'),
  condensed: family('BarlowCondensed-SemiBold'),
  condensedBold: family('BarlowCondensed-Bold'),
};

const face = (fontFamily: string, fontSize: number, lineHeight: number) =>
  ({
    fontFamily,
    fontSize,
    lineHeight,
    fontVariant: ['tabular-nums'],
  }) satisfies TextStyle;

const capitals = (letterSpacing: number) =>
  ({ textTransform: 'uppercase', letterSpacing }) satisfies TextStyle;

export const typography = {
  score: face(fonts.condensedBold, 48, 52),
  clock: face(fonts.condensedBold, 36, 40),
  figure: face(fonts.condensedBold, 24, 28),
  figureSmall: face(fonts.condensedBold, 18, 22),
  time: face(fonts.condensed, 14, 17),
  display: { ...face(fonts.condensedBold, 30, 35), ...capitals(0.4) },
  title: { ...face(fonts.condensedBold, 23, 28), ...capitals(0.4) },
  button: { ...face(fonts.condensedBold, 18, 22), ...capitals(0.4) },
  eyebrow: { ...face(fonts.condensed, 14, 18), ...capitals(0.9) },
  tag: { ...face(fonts.condensedBold, 12, 15), ...capitals(0.6) },
  pageTitle: face(fonts.bold, 30, 38),
  name: face(fonts.bold, 16, 20),
  nameSmall: face(fonts.bold, 13, 16),
  body: face(fonts.medium, 16, 22),
  label: face(fonts.semiBold, 14, 18),
  caption: face(fonts.medium, 13, 17),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
