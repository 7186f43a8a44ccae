import { QUESTION_TYPES, testSettingsSchema } from '@cuebird/domain/word-tests/wordTest';
import { z } from 'zod';

import type { AccountStoreDefinition } from './accountStores';

const testFormSchema = testSettingsSchema.omit({ range: true }).extend({
  types: z.array(z.enum(QUESTION_TYPES)),
  rangeKind: z.enum(['book', 'notebook', 'plan']),
  bookId: z.string().nullable(),
});
export type TestForm = z.infer<typeof testFormSchema>;

/** The Test Builder's fields, which are kept from one test to the next. */
export const testBuilderStore: AccountStoreDefinition<TestForm> = {
  name: 'testBuilder',
  schema: testFormSchema,
  initialState: {
    rangeKind: 'book',
    bookId: null,
    questionCount: 20,
    types: [...QUESTION_TYPES],
    secondsPerQuestion: 15,
  },
};
