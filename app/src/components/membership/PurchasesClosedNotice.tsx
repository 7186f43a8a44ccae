import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

export function PurchasesClosedNotice(): ReactElement {
  const { t } = useTranslation('membership');
  return <Notice icon="time" title={t('notOpen.title')} message={t('notOpen.message')} />;
}
