import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/theme/theme';

export function useNavigationTheme(): NavigationTheme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const { primary, page, card, text, border, weak } = colors;
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { primary, background: page, card, text, border, notification: weak },
    };
  }, [colors, scheme]);
}
