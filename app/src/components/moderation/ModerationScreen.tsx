import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/data/profile';

import { ModerationSections } from './ModerationSections';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const { role } = useProfile();
  if (role === 'moderator') return <ModerationSections />;
  return (
    <Screen title={t('title')}>
      <EmptyState pose="puzzled" title={t('locked.title')} message={t('locked.message')} />
    </Screen>
  );
}
