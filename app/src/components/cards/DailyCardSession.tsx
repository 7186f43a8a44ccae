import type { LocalDate } from '@cuebird/domain/localDate';
import { buildDayQueue, selectNextCard } from '@cuebird/domain/word-plan/dayQueue';
import type { DeckCard } from '@cuebird/domain/word-plan/deck';
import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import { previewIntervalDays } from '@cuebird/domain/word-plan/wordProgress';
import { useState, type ReactElement } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { recordAnswer, undoAnswer, type RecordedAnswer } from '@/services/deck';

import { CardView } from './CardView';
import { DaySummary } from './DaySummary';
import { DeckRefill } from './DeckRefill';
import type { CardKind } from './WordCard';

const EXTRA_WORD_COUNT = 10;

function getNextExtraCount({ deck, queue }: PlanDay): number {
  return Math.max(queue.learnedCount - deck.plan.dailyCount, 0) + EXTRA_WORD_COUNT;
}

function getCardKind({ progress }: DeckCard, today: LocalDate): CardKind {
  if (!progress) return 'new';
  return progress.answeredDate >= today ? 'retry' : 'review';
}

interface Props {
  planDay: PlanDay;
  hasExtraWords?: boolean;
}

export function DailyCardSession({ planDay, hasExtraWords }: Props): ReactElement {
  const account = useAccount();
  const [extraNewCount, setExtraNewCount] = useState(
    hasExtraWords ? getNextExtraCount(planDay) : 0,
  );
  const [answers, setAnswers] = useState<RecordedAnswer[]>([]);
  const [undoneWordId, setUndoneWordId] = useState<string | null>(null);
  const { deck } = planDay;
  const { today } = planDay.position;
  const queue = buildDayQueue(deck, today, extraNewCount);
  const card = deck.cards.find(({ word }) => word.id === undoneWordId) ?? selectNextCard(queue);

  function undoLastAnswer(): void {
    const lastAnswer = answers[answers.length - 1];
    undoAnswer(account, lastAnswer);
    setAnswers(answers.slice(0, -1));
    setUndoneWordId(lastAnswer.wordId);
  }

  if (!card && queue.leftCount > 0) return <DeckRefill />;
  if (!card) {
    return (
      <DaySummary
        planDay={planDay}
        extraWordCount={Math.min(EXTRA_WORD_COUNT, planDay.position.remainingWordCount)}
        onLearnMore={() => setExtraNewCount(getNextExtraCount(planDay))}
        onUndo={answers.length > 0 ? undoLastAnswer : undefined}
      />
    );
  }
  return (
    <CardView
      word={card.word}
      kind={getCardKind(card, today)}
      answerCount={answers.length}
      doneCount={queue.doneCount}
      totalCount={Math.max(queue.doneCount + queue.leftCount, 1)}
      getIntervalDays={(grade) => previewIntervalDays(card.progress, grade, today)}
      onAnswer={(answer) => {
        setAnswers([...answers, recordAnswer(account, card.word.id, answer)]);
        setUndoneWordId(null);
      }}
      onUndo={undoLastAnswer}
    />
  );
}
