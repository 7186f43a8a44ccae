import type { Word } from '@cuebird/domain/dictionary/word';

import { CardsScreen } from '@/components/cards/CardsScreen';
import { WordReviewScreen } from '@/components/cards/WordReviewScreen';
import { QuickCheckScreen } from '@/components/word-plan/QuickCheckScreen';
import { WordPlanScreen } from '@/components/word-plan/WordPlanScreen';
import { WordPlanSetupScreen } from '@/components/word-plan/WordPlanSetupScreen';

import type { ScreenDefinitions } from '../routes';

export type WordPlanParams = {
  WordPlan: undefined;
  WordPlanSetup: { bookId?: string } | undefined;
  QuickCheck: undefined;
  /** hasExtraWords continues a finished day with more new words. */
  Cards: { hasExtraWords?: boolean } | undefined;
  WordReview: { words: Word[] };
};

export const wordPlanScreens: ScreenDefinitions<WordPlanParams> = {
  WordPlan: { component: WordPlanScreen, path: 'words/plan' },
  WordPlanSetup: { component: WordPlanSetupScreen, path: 'words/plan/setup' },
  QuickCheck: { component: QuickCheckScreen, path: 'words/plan/quick-check' },
  Cards: { component: CardsScreen, path: 'words/cards' },
  WordReview: { component: WordReviewScreen, path: 'words/review' },
};
