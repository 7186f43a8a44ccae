import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  search: string;
  onClear(): void;
}

export function NoMatchState({ search, onClear }: Props): ReactElement {
  const { t } = useTranslation('wordBooks');
  return (
    <EmptyState
      pose="puzzled"
      title={t('search.noMatch', { search })}
      message={t('search.noMatchMessage')}
      action={{ label: t('search.clear'), variant: 'soft', onPress: onClear }}
    />
  );
}
