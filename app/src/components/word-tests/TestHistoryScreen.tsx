import { getScoreGrade } from '@cuebird/domain/scoring/scoreRules';
import type { WordTestSummary } from '@cuebird/domain/word-tests/wordTest';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useWordTestPages } from '@/data/wordTests';
import { useFormat } from '@/i18n/useFormat';

import { useRangeNames } from './useRangeNames';

export function TestHistoryScreen(): ReactElement {
  const { t } = useTranslation('wordTests');
  const { formatTimeAgo } = useFormat();
  const navigation = useNavigation();
  const getRangeName = useRangeNames();
  const query = useWordTestPages();

  function renderTest({
    id,
    range,
    score,
    questionCount,
    finishedAt,
  }: WordTestSummary): ReactElement {
    return (
      <ListCard>
        <ListRow
          title={getRangeName(range)}
          subtitle={`${t('history.questionCount', { count: questionCount })} · ${formatTimeAgo(finishedAt)}`}
          leading={
            <ProgressRing
              label={t('result.score', { score })}
              progress={score / 100}
              size={48}
              tint={getScoreGrade(score)}
            >
              <Text variant="caption" weight="bold" isTabular>
                {score}
              </Text>
            </ProgressRing>
          }
          onPress={() => navigation.navigate('WordTest', { testId: id })}
        />
      </ListCard>
    );
  }

  return (
    <Screen title={t('history.title')} isScrollable={false}>
      <PagedList
        query={query}
        getKey={(test) => test.id}
        renderItem={renderTest}
        emptyState={<EmptyState title={t('history.empty')} message={t('history.emptyMessage')} />}
      />
    </Screen>
  );
}
