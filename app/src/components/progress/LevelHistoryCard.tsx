import type { WeeklyReport } from '@cuebird/domain/study-plan/weeklyReport';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { LevelScale } from '@/components/ui/LevelScale';
import { Text } from '@/components/ui/Text';
import { usePlanDateFormat } from '@/components/word-plan/usePlanDateFormat';

const MAX_LISTED_CHANGE_COUNT = 4;

export function LevelHistoryCard({
  history,
}: {
  history: WeeklyReport['levelHistory'];
}): ReactElement {
  const { t } = useTranslation('progress');
  const formatPlanDate = usePlanDateFormat();
  const navigation = useNavigation();
  const changes = history.filter((record, index) => record.level !== history[index - 1]?.level);
  const latest = changes.at(-1);

  return (
    <Card>
      <CardHeader
        title={t('level.title')}
        note={
          latest
            ? t('level.since', { level: latest.level, date: formatPlanDate(latest.date) })
            : t('level.unknown')
        }
      />
      <LevelScale level={latest?.level ?? null} />
      {changes.length > 1 && (
        <Text variant="caption" color="muted">
          {changes
            .slice(-MAX_LISTED_CHANGE_COUNT)
            .map(({ level, date }) => `${level} (${formatPlanDate(date)})`)
            .join('  →  ')}
        </Text>
      )}
      <Button
        label={t(latest ? 'level.retest' : 'level.test')}
        variant="soft"
        size="small"
        onPress={() => navigation.navigate('LevelTest')}
      />
    </Card>
  );
}
