import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionError } from '@/data/apiClient';
import { describeError } from '@/i18n/describeError';

import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      pose="puzzled"
      title={t(error instanceof ConnectionError ? 'offlineTitle' : 'errorTitle')}
      message={describeError(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
