import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function MissingClipScreen(): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        pose="puzzled"
        title={t('clip.missingTitle')}
        message={t('clip.missingMessage')}
        action={{ label: t('browse.all'), onPress: () => navigation.navigate('Browse') }}
      />
    </Screen>
  );
}
