import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function QuickCheckRow(): ReactElement {
  const { t } = useTranslation('wordPlan');
  const navigation = useNavigation();
  return (
    <ListRow
      icon="flash-outline"
      tint="amber"
      title={t('quickCheck.title')}
      subtitle={t('quickCheck.hint')}
      onPress={() => navigation.navigate('QuickCheck')}
    />
  );
}
