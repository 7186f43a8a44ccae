import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { useSettingsStore } from '@/storage/deviceStores';

import { i18n } from './i18n';

/** Keeps the interface in the language chosen in Settings, or else in the device's. */
export function useInterfaceLanguageSync(): void {
  const setting = useSettingsStore((settings) => settings.language);
  const deviceLocale = useLocales().find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'zh',
  );
  const language = setting === 'system' ? (deviceLocale?.languageCode ?? 'en') : setting;
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
