import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

/** Stands in for the word plan until the learner has one. */
export function PlanInvitation({ hasAction = true }: { hasAction?: boolean }): ReactElement {
  const { t } = useTranslation('wordPlan');
  const navigation = useNavigation();
  const action = {
    label: t('invitation.action'),
    onPress: () => navigation.navigate('WordPlanSetup'),
  };
  return (
    <EmptyState
      pose="reading"
      title={t('invitation.title')}
      message={t('invitation.message')}
      action={hasAction ? action : undefined}
    />
  );
}
