import { useWindowDimensions } from 'react-native';

export const TABLET_MIN_WIDTH = 600;
const SPLIT_MIN_WIDTH = 900;
const SHORT_MAX_HEIGHT = 700;

interface Layout {
  isTablet: boolean;
  /** List and detail sit side by side. */
  isSplit: boolean;
  /** A small phone, where artwork shrinks to leave room for controls. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    isTablet: width >= TABLET_MIN_WIDTH,
    isSplit: width >= SPLIT_MIN_WIDTH,
    isShort: height <= SHORT_MAX_HEIGHT,
  };
}
