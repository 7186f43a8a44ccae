import { useWordPlanQuery } from '@/data/wordPlan';

export function usePlanBookId(): string | undefined {
  return useWordPlanQuery().data?.deck.plan.bookId;
}
