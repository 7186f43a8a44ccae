import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useStudyStatusQuery } from '@/data/studyPlan';

import { TodayProgress } from './TodayProgress';

/** Home's ring. children is the action below it. */
export function TodayPlanCard({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['studyPlan', 'common']);
  const navigation = useNavigation();
  const { data: status, error, refetch } = useStudyStatusQuery();
  const placeholder = error ? (
    <Notice
      tint="neutral"
      icon="cloud-offline-outline"
      message={t('today.loadFailed')}
      action={{ label: t('common:retry'), onPress: refetch }}
    />
  ) : (
    <Skeleton height={88} />
  );

  return (
    <Card>
      {status ? (
        <TodayProgress
          day={status.today}
          onPress={() => navigation.navigate(status.today.plan ? 'StudyPlan' : 'StudyPlanSetup')}
        />
      ) : (
        placeholder
      )}
      {children}
    </Card>
  );
}
