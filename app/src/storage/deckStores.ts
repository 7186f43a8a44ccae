import { learningLanguageSchema } from '@cuebird/domain/languages';
import { deckChangesSchema, deckSchema, type DeckChanges } from '@cuebird/domain/word-plan/deck';
import { z } from 'zod';

import type { AccountStoreDefinition } from './accountStores';

const downloadedDeckSchema = z.object({
  /** Null until the first download. */
  lang: learningLanguageSchema.nullable(),
  deck: deckSchema.nullable(),
});

export const downloadedDeckStore: AccountStoreDefinition<z.infer<typeof downloadedDeckSchema>> = {
  name: 'downloadedDeck',
  schema: downloadedDeckSchema,
  initialState: { lang: null, deck: null },
};

/** Kept apart from the deck, so that an answer rewrites only a small value. */
export const deckChangesStore: AccountStoreDefinition<DeckChanges> = {
  name: 'deckChanges',
  schema: deckChangesSchema,
  initialState: { progressByWordId: {}, completedDates: [] },
};
