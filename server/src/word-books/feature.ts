import { getWordEndpoint, searchWordsEndpoint } from '@cuebird/domain/dictionary/endpoints';
import { getStudyLanguage } from '@cuebird/domain/languages';
import { listBookWordsEndpoint, listWordBooksEndpoint } from '@cuebird/domain/word-books/endpoints';

import { indexScenes } from '../dictionary/sceneIndex';
import { loadWords } from '../dictionary/wordQueries';
import { searchWords } from '../dictionary/wordSearch';
import type { Feature } from '../feature';
import { createNotFoundError } from '../http/apiError';
import { defineRoute } from '../http/route';
import { addWordBookCommands } from './adminCommands';
import { listWordBooks } from './bookQueries';
import { listBookWords } from './bookWordPages';
import { importBuiltInBooks } from './built-in/importBuiltInBooks';

export const wordBooksFeature: Feature = {
  routes: [
    defineRoute(listWordBooksEndpoint, async ({ database }, { learner, query }) => {
      const studyLanguage = getStudyLanguage(query.lang ?? learner.learnLang);
      return { items: await listWordBooks(database, learner.id, studyLanguage), nextCursor: null };
    }),
    defineRoute(listBookWordsEndpoint, ({ database }, { learner, params, query }) =>
      listBookWords(database, learner, params.id, query),
    ),
    defineRoute(searchWordsEndpoint, async ({ database }, { learner, query }) => ({
      items: await searchWords(database, learner, query.search),
      nextCursor: null,
    })),
    defineRoute(getWordEndpoint, async (context, { learner, params }) => {
      const [word] = await loadWords(context, learner, [params.id]);
      if (!word) throw createNotFoundError('word', params.id);
      return word;
    }),
  ],
  addAdminCommands: addWordBookCommands,
  importContent: importBuiltInBooks,
  afterClipsChanged: (_context, transaction, clipIds) => indexScenes(transaction, clipIds),
};
