import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import { useProfileStore, useSettingsStore } from '@/storage/deviceStores';
import { createTheme, ThemeContext } from '@/theme/theme';

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** Colours the app by the learning language and the appearance setting. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const deviceScheme =
    useSyncExternalStore(subscribeToAppearance, Appearance.getColorScheme) === 'dark'
      ? 'dark'
      : 'light';
  const appearance = useSettingsStore((settings) => settings.appearance);
  const learnLang = useProfileStore((state) => state.profile?.learnLang ?? 'en-US');
  const scheme = appearance === 'system' ? deviceScheme : appearance;
  const theme = useMemo(() => createTheme(scheme, learnLang), [scheme, learnLang]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
