import type { ScreenDefinitions } from '../routes';

export type WordBookParams = {
  WordBookShelf: undefined;
  WordBook: { bookId: string };
  WordSearch: undefined;
  Notebook: undefined;
  TestBuilder: undefined;
};

export const wordBookScreens: ScreenDefinitions<WordBookParams> = {};
