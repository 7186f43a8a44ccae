import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen headerKind="large" title={t('tabs.Me')}>
      {null}
    </Screen>
  );
}
