import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  type MD3TypescaleKey,
} from 'react-native-paper';

export type Scheme = 'light' | 'dark';
export type Tone = 'neutral' | 'blue' | 'teal' | 'violet' | 'amber' | 'red' | 'green';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { field: 8, card: 12, pill: 18, sheet: 24, round: 999 };
export const TOUCH_TARGET = 44;
/** Keeps content to a readable width, in the middle of a wide screen. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
/** Paper stops enlarging the text of its fields at 1.5 times unless told otherwise. */
export const LARGEST_TEXT = 2;
/** For the frame's own words, which never scroll away and must leave room for the content. */
export const LARGEST_PINNED_TEXT = 1.3;

export interface Colors {
  /** For fills and bars. Blue text takes the blue tone's `foreground`, which also reads on a card. */
  primary: string;
  onPrimary: string;
  background: string;
  card: string;
  text: string;
  muted: string;
  outline: string;
  divider: string;
  backdrop: string;
  /** `foreground` reads on its own `tint`, on the background and on a card. */
  tones: Record<Tone, { foreground: string; tint: string }>;
}

export const COLORS: Record<Scheme, Colors> = {
  light: {
    primary: '#196EC8',
    onPrimary: '#FFFFFF',
    background: '#F8FAFF',
    card: '#E8EEFA',
    text: '#14181E',
    muted: '#414855',
    outline: '#6E7887',
    divider: '#BEC6D2',
    backdrop: 'rgba(20, 28, 44, 0.5)',
    tones: {
      neutral: { foreground: '#414855', tint: '#D6DDEB' },
      blue: { foreground: '#0F539E', tint: '#CCE0FC' },
      teal: { foreground: '#005C6B', tint: '#BFE8F0' },
      violet: { foreground: '#54399E', tint: '#DFD8FA' },
      amber: { foreground: '#8A4D00', tint: '#FFE3B3' },
      red: { foreground: '#BA1A1A', tint: '#FFDAD6' },
      green: { foreground: '#1B6B3A', tint: '#C9ECD3' },
    },
  },
  dark: {
    primary: '#96C8FF',
    onPrimary: '#002D5A',
    background: '#12161C',
    card: '#222A35',
    text: '#E1E6F0',
    muted: '#BEC8D7',
    outline: '#8791A0',
    divider: '#3C4655',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    tones: {
      neutral: { foreground: '#BEC8D7', tint: '#364050' },
      blue: { foreground: '#96C8FF', tint: '#173F6B' },
      teal: { foreground: '#7FDCEE', tint: '#0D4550' },
      violet: { foreground: '#CDBEFF', tint: '#403473' },
      amber: { foreground: '#FFC864', tint: '#553800' },
      red: { foreground: '#FFB4AB', tint: '#6B1C1A' },
      green: { foreground: '#8FD9A4', tint: '#17472B' },
    },
  },
};

const TIGHT = configureFonts({ config: { letterSpacing: 0 } });
const FONTS: MD3Theme['fonts'] = { ...TIGHT, labelLarge: { ...TIGHT.labelLarge, fontWeight: '600' } };

export type TextVariant = `${MD3TypescaleKey}`;
export const TYPE_SCALE: Record<TextVariant, TextStyle> = StyleSheet.create(FONTS);

export const MATERIAL_THEMES: Record<Scheme, MD3Theme> = {
  light: materialTheme(MD3LightTheme, COLORS.light),
  dark: materialTheme(MD3DarkTheme, COLORS.dark),
};

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}

/** A hook that gives a style sheet for the present scheme. Each sheet is made once, when it is first needed. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheetFor = oncePerScheme((colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}

function oncePerScheme<Made>(make: (colors: Colors) => Made): (scheme: Scheme) => Made {
  const made: Partial<Record<Scheme, Made>> = {};
  return (scheme) => (made[scheme] ??= make(COLORS[scheme]));
}

interface ToneStyles {
  foreground: TextStyle;
  tint: ViewStyle;
}

const toneStylesFor = oncePerScheme(toneStyles);

export function useToneStyles(tone: Tone): ToneStyles {
  return toneStylesFor(useScheme())[tone];
}

function toneStyles({ tones }: Colors): Record<Tone, ToneStyles> {
  const sheets = Object.entries(tones).map(([tone, { foreground, tint }]) => [
    tone,
    StyleSheet.create({ foreground: { color: foreground }, tint: { backgroundColor: tint } }),
  ]);
  return Object.fromEntries(sheets) as Record<Tone, ToneStyles>;
}

function materialTheme(base: MD3Theme, colors: Colors): MD3Theme {
  const { blue, red } = colors.tones;
  const { card } = colors;
  return {
    ...base,
    fonts: FONTS,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: blue.tint,
      onPrimaryContainer: blue.foreground,
      secondaryContainer: blue.tint,
      onSecondaryContainer: blue.foreground,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: card,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: red.foreground,
      errorContainer: red.tint,
      onErrorContainer: red.foreground,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
