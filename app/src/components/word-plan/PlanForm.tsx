import type { LocalDate } from '@cuebird/domain/localDate';
import type { WordBook } from '@cuebird/domain/word-books/wordBook';
import { countRemainingWords } from '@cuebird/domain/word-plan/deck';
import { forecastLoad } from '@cuebird/domain/word-plan/forecast';
import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import { isQuickCheckAdvised } from '@cuebird/domain/word-plan/quickCheck';
import {
  calculateFinishDate,
  derivePaceForGoal,
  type PlanGoal,
} from '@cuebird/domain/word-plan/schedule';
import { useNavigation } from '@react-navigation/native';
import { attemptAsync } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ColumnPair } from '@/components/ui/ColumnPair';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/data/profile';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';

import { BookField } from './BookField';
import { DailyCountCard } from './DailyCountCard';
import { DaysCard } from './DaysCard';
import { ExamDateField } from './ExamDateField';
import { ForecastCard } from './ForecastCard';
import { PlanOutcome } from './PlanOutcome';
import { useSavePlanMutation } from './useSavePlanMutation';

const DEFAULT_DAILY_COUNT = 20;

interface PlanFields {
  bookId: string;
  goal: PlanGoal;
  examDate: LocalDate | null;
}

interface Props {
  /** Not empty. */
  books: WordBook[];
  planDay: PlanDay | null;
  initialBookId?: string;
  onSaved?(): void;
}

export function PlanForm({ books, planDay, initialBookId, onSaved }: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { isTablet } = useLayout();
  const navigation = useNavigation();
  const { cefrLevel } = useProfile();
  const today = useToday();
  const plan = planDay?.deck.plan;
  const savedExamDate = plan?.examDate && plan.examDate > today ? plan.examDate : null;
  const { control, setValue } = useForm<PlanFields>({
    defaultValues: {
      bookId: initialBookId ?? plan?.bookId ?? books[0].id,
      goal: { dailyCount: plan?.dailyCount ?? DEFAULT_DAILY_COUNT },
      examDate: savedExamDate,
    },
  });
  const saveMutation = useSavePlanMutation();

  const [bookId, goal, examDate] = useWatch({ control, name: ['bookId', 'goal', 'examDate'] });
  const currentPlanDay = plan?.bookId === bookId ? planDay : null;
  const book = currentPlanDay?.deck.book ?? books.find(({ id }) => id === bookId) ?? books[0];
  const remainingWordCount = countRemainingWords(book);
  const position = currentPlanDay?.position ?? { today, remainingWordCount, learnedTodayCount: 0 };
  const pace = derivePaceForGoal(position, goal);
  const { dailyCount } = pace;
  const finishDate = calculateFinishDate(position, dailyCount);
  const forecast = forecastLoad(
    remainingWordCount,
    dailyCount,
    planDay?.deck.scheduledReviewCounts,
  );
  const isUnchanged =
    currentPlanDay !== null && dailyCount === plan?.dailyCount && examDate === savedExamDate;
  const changeGoal = (nextGoal: PlanGoal): void => setValue('goal', nextGoal);

  function changeExamDate(date: LocalDate | null): void {
    setValue('examDate', date);
    changeGoal(date ? { examDate: date } : { dailyCount });
  }

  function changeBook(nextBook: WordBook, nextGoal: PlanGoal | null): void {
    setValue('bookId', nextBook.id);
    if (nextGoal) changeGoal(nextGoal);
  }

  async function savePlan(): Promise<void> {
    Keyboard.dismiss();
    const body = { bookId: book.id, dailyCount, examDate, localDate: today };
    // A tablet replaces this form with the saved plan's, which would drop a callback of mutate.
    const [error] = await attemptAsync(() => saveMutation.mutateAsync({ body }));
    if (error || !navigation.isFocused()) return;
    onSaved?.();
    if (!currentPlanDay && isQuickCheckAdvised(cefrLevel, remainingWordCount)) {
      navigation.navigate('QuickCheck');
    }
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <PlanOutcome
            finishDate={remainingWordCount > 0 ? finishDate : null}
            minutesPerDay={forecast.minutesPerDay}
          />
          <Button
            label={t(currentPlanDay ? 'setup.saveChanges' : 'setup.start')}
            isDisabled={isUnchanged}
            isLoading={saveMutation.isPending}
            onPress={savePlan}
          />
        </>
      }
    >
      <BookField book={book} books={books} pace={pace} onSelect={changeBook} />
      {plan && !currentPlanDay && <Notice message={t('setup.keepsProgress')} />}
      {remainingWordCount === 0 && (
        <Notice tint="good" icon="trophy" message={t('setup.bookLearned')} />
      )}
      <ColumnPair isSideBySide={isTablet}>
        <DailyCountCard goal={goal} pace={pace} onChange={changeGoal} />
        {remainingWordCount > 0 && (
          <DaysCard
            goal={goal}
            pace={pace}
            remainingWordCount={remainingWordCount}
            isBookStarted={remainingWordCount < book.wordCount}
            onChange={changeGoal}
          />
        )}
      </ColumnPair>
      <ForecastCard forecast={forecast} today={today} />
      {remainingWordCount > 0 && (
        <ExamDateField examDate={examDate} finishDate={finishDate} onChange={changeExamDate} />
      )}
      {'examDate' in goal && finishDate >= goal.examDate && (
        <Notice
          tint="weak"
          message={t('setup.daysAdjusted.loweredToMaximum', {
            dailyCount,
            duration: t('dayCount', { count: pace.days }),
          })}
        />
      )}
    </Screen>
  );
}
