import type { WeeklyReport } from '@cuebird/domain/study-plan/weeklyReport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/ui/BarChart';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Column } from '@/components/ui/Column';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { LineChart } from '@/components/ui/LineChart';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';

import { LevelHistoryCard } from './LevelHistoryCard';
import { SoundsCard } from './SoundsCard';
import { TotalTile } from './TotalTile';

export function WeekCharts({ report }: { report: WeeklyReport }): ReactElement {
  const { t } = useTranslation('progress');
  const { formatDate, language } = useFormat();
  const { isTablet } = useLayout();
  const [previousWeek, week] = report.weeks.slice(-2);
  const scorePoints = report.weeks.map(({ weekStart, averageScore }) => ({
    label: formatDate(weekStart, {
      month: language === 'zh' ? 'numeric' : 'short',
      day: 'numeric',
    }),
    value: averageScore,
  }));
  const scoredPoints = scorePoints.filter((point) => point.value !== null);

  function renderDayChart(
    measure: 'minutes' | 'learnedWordCount',
    target?: number | null,
  ): ReactElement {
    return (
      <BarChart
        bars={report.days.map((day) => ({
          label: formatDate(day.date, { weekday: 'narrow' }),
          value: day[measure],
        }))}
        target={target}
        description={report.days
          .map((day) => `${formatDate(day.date, { weekday: 'long' })} ${day[measure]}`)
          .join(', ')}
      />
    );
  }

  return (
    <>
      <Row gap="sm" align="stretch">
        <TotalTile
          label={t('totals.minutes')}
          value={week.minutes}
          previousValue={previousWeek.minutes}
        />
        <TotalTile
          label={t('totals.score')}
          value={week.averageScore}
          previousValue={previousWeek.averageScore}
        />
        <TotalTile
          label={t('totals.words')}
          value={week.learnedWordCount}
          previousValue={previousWeek.learnedWordCount}
        />
      </Row>
      <ColumnPair isSideBySide={isTablet}>
        <Column gap="md">
          <Card>
            <CardHeader
              title={t('charts.minutes')}
              note={report.targetMin ? t('charts.goal', { minutes: report.targetMin }) : undefined}
            />
            {renderDayChart('minutes', report.targetMin)}
          </Card>
          <Card>
            <CardHeader title={t('charts.score')} note={t('charts.byWeek')} />
            {scoredPoints.length > 0 ? (
              <LineChart
                points={scorePoints}
                description={scoredPoints.map(({ label, value }) => `${label} ${value}`).join(', ')}
              />
            ) : (
              <Text color="muted">{t('charts.noScore')}</Text>
            )}
          </Card>
          <Card>
            <CardHeader
              title={t('charts.words')}
              note={t('charts.previousWords', { wordCount: previousWeek.learnedWordCount })}
            />
            {renderDayChart('learnedWordCount')}
          </Card>
        </Column>
        <Column gap="md">
          <LevelHistoryCard history={report.levelHistory} />
          <SoundsCard improvedSounds={report.improvedSounds} weakSounds={report.weakSounds} />
        </Column>
      </ColumnPair>
    </>
  );
}
