import type { ReactElement } from 'react';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { PlanInvitation } from '@/components/word-plan/PlanInvitation';
import { PlanOverview } from '@/components/word-plan/PlanOverview';
import { useWordPlanQuery } from '@/data/wordPlan';
import type { ScreenProps } from '@/navigation/routes';

import { DailyCardSession } from './DailyCardSession';

export function CardsScreen({ route }: ScreenProps<'Cards'>): ReactElement {
  const query = useWordPlanQuery();
  const planDay = query.data;

  if (planDay?.status === 'paused')
    return <PlanOverview planDay={planDay} onRefresh={query.refetch} />;
  if (planDay) {
    return (
      <DailyCardSession
        key={planDay.position.today}
        planDay={planDay}
        hasExtraWords={route.params?.hasExtraWords && planDay.status === 'dayDone'}
      />
    );
  }
  return (
    <Screen headerKind="close">
      <QueryView query={query} skeleton={<SkeletonList heights={[380]} />}>
        {() => <PlanInvitation />}
      </QueryView>
    </Screen>
  );
}
