import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { ContinueCard } from './ContinueCard';

export function TodayCards(): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t('recommendation.request')}
        icon="sparkles"
        onPress={() => navigation.navigate('Recommendation')}
      />
      <ContinueCard />
    </>
  );
}
