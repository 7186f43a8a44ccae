import { useTheme, type ColorName } from '@/theme/theme';

/** The player's background. White text has a contrast of at least 4.5:1 on it in both schemes. */
export function usePlayerColor(): ColorName {
  return useTheme().scheme === 'dark' ? 'soft' : 'primary';
}
