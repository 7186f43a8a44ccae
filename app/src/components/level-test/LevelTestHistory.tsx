import { LEVEL_TEST_ITEM_COUNT } from '@cuebird/domain/lessons/levelTest';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonBadge } from '@/components/lessons/LessonBadge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLevelTestPages } from '@/data/levelTests';
import { useFormat } from '@/i18n/useFormat';

export function LevelTestHistory(): ReactNode {
  const { t } = useTranslation('levelTest');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { data: tests, hasNextPage, isFetchingNextPage, fetchNextPage } = useLevelTestPages();
  if (!tests?.length) return null;

  return (
    <>
      <SectionHeader title={t('intro.history')} />
      <ListCard>
        {tests.map(({ id, level, correctCount, localDate }) => (
          <ListRow
            key={id}
            leading={<LessonBadge text={level} size={38} />}
            title={t(`levelNames.${level}`)}
            subtitle={`${formatDate(localDate, { year: 'numeric', month: 'short', day: 'numeric' })} · ${t('result.score', { correct: correctCount, total: LEVEL_TEST_ITEM_COUNT })}`}
            onPress={() => navigation.navigate('LevelTestResult', { testId: id })}
          />
        ))}
      </ListCard>
      {hasNextPage && (
        <Button
          label={t('intro.showMore')}
          variant="plain"
          isLoading={isFetchingNextPage}
          onPress={fetchNextPage}
        />
      )}
    </>
  );
}
