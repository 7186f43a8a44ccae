import { addDays, getWeekStart } from '@cuebird/domain/localDate';
import type { WeeklyReport } from '@cuebird/domain/study-plan/weeklyReport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodSwitcher } from '@/components/ui/PeriodSwitcher';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { usePlanDateFormat } from '@/components/word-plan/usePlanDateFormat';
import { useWeeklyReportQuery } from '@/data/studyPlan';
import { useToday } from '@/hooks/useToday';
import { useFormat } from '@/i18n/useFormat';

import { FirstWeek } from './FirstWeek';
import { WeekCharts } from './WeekCharts';

const DAYS_PER_WEEK = 7;

function hasHistory({ weeks, hasEarlierWeek }: WeeklyReport): boolean {
  return (
    hasEarlierWeek ||
    weeks.some((week) => week.minutes + week.learnedWordCount > 0 || week.averageScore !== null)
  );
}

export function ReportCenterScreen(): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormat();
  const formatPlanDate = usePlanDateFormat();
  const [weekOffset, setWeekOffset] = useState(0);
  const weekStart = addDays(getWeekStart(useToday()), weekOffset * DAYS_PER_WEEK);
  const query = useWeeklyReportQuery(weekStart);

  return (
    <Screen title={t('title')} contentWidth="wide" onRefresh={query.refetch}>
      <PeriodSwitcher
        title={`${formatDate(weekStart)} – ${formatPlanDate(addDays(weekStart, DAYS_PER_WEEK - 1))}`}
        previousLabel={t('previousWeek')}
        nextLabel={t('nextWeek')}
        variant="card"
        hasPrevious={query.data?.hasEarlierWeek ?? false}
        hasNext={weekOffset < 0}
        onStep={(direction) => setWeekOffset(weekOffset + direction)}
      />
      <QueryView query={query} skeleton={<SkeletonList heights={[92, 208, 208, 208]} />}>
        {(report) =>
          hasHistory(report) ? <WeekCharts report={report} /> : <FirstWeek report={report} />
        }
      </QueryView>
    </Screen>
  );
}
