import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useStudyStatusQuery } from '@/data/studyPlan';

import { StudyPlanForm } from './StudyPlanForm';

export function StudyPlanSetupScreen(): ReactElement {
  const { t } = useTranslation('studyPlan');
  const query = useStudyStatusQuery();
  if (query.data) return <StudyPlanForm savedPlan={query.data.today.plan} />;
  return (
    <Screen title={t('title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
