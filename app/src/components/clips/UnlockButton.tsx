import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function UnlockButton({ clipId }: { clipId: string }): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  return (
    <Button
      label={t('clip.unlock')}
      icon="lock-open"
      onPress={() => navigation.navigate('Paywall', { clipId })}
    />
  );
}
