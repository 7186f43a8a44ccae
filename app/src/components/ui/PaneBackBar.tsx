import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/tokens';

import { IconButton } from './IconButton';

/** Leads from a detail pane that covers its list back to the list, as Android's Back does. */
export function PaneBackBar({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onBack]);

  return (
    <View style={{ paddingTop: insets.top + SPACING.xs, paddingLeft: insets.left + SPACING.sm }}>
      <IconButton label={t('back')} icon="chevron-back" onPress={onBack} />
    </View>
  );
}
