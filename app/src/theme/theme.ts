import type { LearningLanguage } from '@cuebird/domain/languages';
import type { ScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import {
  FIXED_COLORS,
  HUE_TINTS,
  LANGUAGE_HUES,
  NEUTRAL_COLORS,
  type ColorScheme,
  type Hue,
  type Tint,
} from './palettes';

export type ColorName =
  | keyof typeof NEUTRAL_COLORS.light
  | keyof typeof FIXED_COLORS
  | 'primary'
  | 'soft'
  | 'avatar'
  | 'accent'
  | ScoreGrade;
export type TintName = Hue | ScoreGrade | 'primary' | 'neutral';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  tints: Record<TintName, Tint>;
}

export function createTheme(scheme: ColorScheme, lang: LearningLanguage): Theme {
  const hues = HUE_TINTS[scheme];
  const neutrals = NEUTRAL_COLORS[scheme];
  const primary = hues[LANGUAGE_HUES[lang]];
  return {
    scheme,
    colors: {
      ...neutrals,
      ...FIXED_COLORS,
      primary: primary.solid,
      soft: primary.soft,
      // Light in both schemes, because dark hair vanishes on a dark background.
      avatar: HUE_TINTS.light[LANGUAGE_HUES[lang]].soft,
      accent: primary.text,
      good: hues.green.text,
      fair: hues.amber.text,
      weak: hues.red.text,
    },
    tints: {
      ...hues,
      primary,
      neutral: { solid: neutrals.muted, soft: neutrals.inset, text: neutrals.muted },
      good: hues.green,
      fair: hues.amber,
      weak: hues.red,
    },
  };
}

export const ThemeContext = createContext(createTheme('light', 'en-US'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme, created once for each theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
