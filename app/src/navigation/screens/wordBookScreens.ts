import { WordSearchScreen } from '@/components/dictionary/WordSearchScreen';
import { NotebookScreen } from '@/components/notebook/NotebookScreen';
import { WordBookScreen } from '@/components/word-books/WordBookScreen';
import { WordBookShelfScreen } from '@/components/word-books/WordBookShelfScreen';
import { TestBuilderScreen } from '@/components/word-tests/TestBuilderScreen';
import { TestHistoryScreen } from '@/components/word-tests/TestHistoryScreen';
import { WordTestScreen } from '@/components/word-tests/WordTestScreen';

import type { ScreenDefinitions } from '../routes';

export type WordBookParams = {
  WordBookShelf: undefined;
  WordBook: { bookId: string };
  WordSearch: undefined;
  Notebook: undefined;
  TestBuilder: undefined;
  TestHistory: undefined;
  WordTest: { testId: string };
};

export const wordBookScreens: ScreenDefinitions<WordBookParams> = {
  WordBookShelf: { component: WordBookShelfScreen, path: 'word-books' },
  WordBook: { component: WordBookScreen, path: 'word-books/:bookId' },
  WordSearch: { component: WordSearchScreen, path: 'dictionary' },
  Notebook: { component: NotebookScreen, path: 'notebook' },
  TestBuilder: { component: TestBuilderScreen, path: 'test-builder' },
  TestHistory: { component: TestHistoryScreen, path: 'word-tests' },
  WordTest: { component: WordTestScreen, path: 'word-tests/:testId' },
};
