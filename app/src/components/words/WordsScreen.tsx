import { MIN_QUICK_CHECK_WORD_COUNT } from '@cuebird/domain/word-plan/quickCheck';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotebookTile } from '@/components/notebook/NotebookTile';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SplitView } from '@/components/ui/SplitView';
import { BookShelfRow } from '@/components/word-books/BookShelfRow';
import { ActivePlanCard } from '@/components/word-plan/ActivePlanCard';
import { PlanInvitation } from '@/components/word-plan/PlanInvitation';
import { PlanSetup } from '@/components/word-plan/PlanSetup';
import { QuickCheckRow } from '@/components/word-plan/QuickCheckRow';
import { WordPlanCalendar } from '@/components/word-plan/WordPlanCalendar';
import { WordTestTile } from '@/components/word-tests/WordTestTile';
import { useProfile } from '@/data/profile';
import { useWordBooksQuery } from '@/data/wordBooks';
import { useWordPlanQuery } from '@/data/wordPlan';
import { useLayout } from '@/hooks/useLayout';

export function WordsScreen(): ReactElement {
  const { t } = useTranslation(['wordPlan', 'common']);
  const navigation = useNavigation();
  const { isTablet, isSplit } = useLayout();
  const { learnLang } = useProfile();
  const planQuery = useWordPlanQuery();
  const booksQuery = useWordBooksQuery();
  const planDay = planQuery.data;
  const plan = planDay?.deck.plan;
  const hasLoadFailed = planDay === undefined && Boolean(planQuery.error) && !booksQuery.data;
  const suggestsQuickCheck =
    planDay?.schedule.dayNumber === 1 &&
    planDay.deck.skippedCount === 0 &&
    planDay.position.remainingWordCount >= MIN_QUICK_CHECK_WORD_COUNT;

  return (
    <SplitView
      list={
        <Screen
          headerKind="large"
          eyebrow={t(`common:languages.${learnLang}`)}
          title={t('common:tabs.Words')}
          headerRight={
            <IconButton
              label={t('search')}
              icon="search"
              variant="card"
              onPress={() => navigation.navigate('WordSearch')}
            />
          }
          onRefresh={() => Promise.all([planQuery.refetch(), booksQuery.refetch()])}
        >
          <QueryView query={planQuery} skeleton={<SkeletonList heights={[326]} />}>
            {(data) =>
              data ? (
                <ActivePlanCard planDay={data} />
              ) : (
                <Card>
                  <PlanInvitation hasAction={!isSplit} />
                </Card>
              )
            }
          </QueryView>
          {suggestsQuickCheck && (
            <ListCard>
              <QuickCheckRow />
            </ListCard>
          )}
          <Row gap="md" align="stretch">
            <NotebookTile />
            <WordTestTile />
          </Row>
          {!hasLoadFailed && <BookShelfRow />}
          {planDay && isTablet && !isSplit && <WordPlanCalendar planDay={planDay} />}
        </Screen>
      }
      // The form starts again from the plan whenever the saved plan changes.
      detail={<PlanSetup key={[plan?.bookId, plan?.dailyCount, plan?.examDate].join()} />}
    />
  );
}
