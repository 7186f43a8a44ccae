import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useWordPlanQuery } from '@/data/wordPlan';

import { PlanInvitation } from './PlanInvitation';
import { PlanOverview } from './PlanOverview';

export function WordPlanScreen(): ReactElement {
  const { t } = useTranslation('wordPlan');
  const query = useWordPlanQuery();
  if (query.data) return <PlanOverview planDay={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title={t('plan.title')}>
      <QueryView query={query} skeleton={<SkeletonList heights={[190, 76, 320]} />}>
        {() => <PlanInvitation />}
      </QueryView>
    </Screen>
  );
}
