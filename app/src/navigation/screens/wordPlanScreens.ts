import type { ScreenDefinitions } from '../routes';

export type WordPlanParams = {
  WordPlanSetup: { bookId?: string } | undefined;
  Cards: { source?: 'plan' | 'notebook' } | undefined;
};

export const wordPlanScreens: ScreenDefinitions<WordPlanParams> = {};
