import type { LearningLanguage } from '@cuebird/domain/languages';

export type ColorScheme = 'light' | 'dark';

/** `solid` fills shapes, `soft` is a background, and `text` has a 4.5:1 contrast on `soft`. */
export interface Tint {
  solid: string;
  soft: string;
  text: string;
}

export type Hue = 'indigo' | 'blue' | 'purple' | 'teal' | 'green' | 'amber' | 'red' | 'rose';

export const LANGUAGE_HUES: Record<LearningLanguage, Hue> = {
  'en-US': 'indigo',
  'en-GB': 'blue',
  ja: 'purple',
  zh: 'teal',
};

export const HUE_TINTS: Record<ColorScheme, Record<Hue, Tint>> = {
  light: {
    indigo: { solid: '#4F63C4', soft: '#E1E5F7', text: '#36448C' },
    blue: { solid: '#0B6A9E', soft: '#D8EAF5', text: '#084E75' },
    purple: { solid: '#8E3F8F', soft: '#F1DFF1', text: '#6C2C6D' },
    teal: { solid: '#0B7178', soft: '#D5ECEC', text: '#08565B' },
    green: { solid: '#17794A', soft: '#DCF2E6', text: '#17794A' },
    amber: { solid: '#DB9418', soft: '#FBEED2', text: '#96600A' },
    red: { solid: '#C2302A', soft: '#FCE7E5', text: '#C2302A' },
    rose: { solid: '#AD2C57', soft: '#F7DEE5', text: '#A02850' },
  },
  dark: {
    indigo: { solid: '#9AA9F5', soft: '#272C4D', text: '#BEC8FA' },
    blue: { solid: '#72BDEA', soft: '#17334A', text: '#A3D5F3' },
    purple: { solid: '#DB9EDC', soft: '#3D2544', text: '#EAC2EB' },
    teal: { solid: '#62C9CF', soft: '#15383F', text: '#9ADFE2' },
    green: { solid: '#5BD196', soft: '#17372B', text: '#5BD196' },
    amber: { solid: '#F2B84B', soft: '#3B301B', text: '#F2B84B' },
    red: { solid: '#FF8077', soft: '#432326', text: '#FF8077' },
    rose: { solid: '#F291B1', soft: '#412233', text: '#F5A9C2' },
  },
};

export const NEUTRAL_COLORS = {
  light: {
    page: '#F3F3F6',
    card: '#FFFFFF',
    inset: '#F3F3F6',
    text: '#191A23',
    muted: '#5F6273',
    faint: '#B4B7C6',
    border: '#E2E3EA',
    onPrimary: '#FFFFFF',
  },
  dark: {
    page: '#111219',
    card: '#1D1E29',
    inset: '#282A38',
    text: '#F3F3F6',
    muted: '#A2A5B6',
    faint: '#5F6273',
    border: '#2F3140',
    onPrimary: '#111219',
  },
};

/** Colours that are the same in both schemes, mostly for use over video and artwork. */
export const FIXED_COLORS = {
  media: '#111219',
  onMedia: '#FFFFFF',
  mediaScrim: 'rgba(17, 18, 25, 0.78)',
  mediaControl: 'rgba(255, 255, 255, 0.16)',
  mediaHighlight: '#FFD666',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  gold: '#F2B33D',
  silver: '#AEB3C2',
  bronze: '#C98B5A',
  onGold: '#191A23',
  flame: '#EE7418',
};
