import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen headerKind="large" title={t('tabs.Community')}>
      {null}
    </Screen>
  );
}
