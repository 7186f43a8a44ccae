import type { LocalizedText } from '@cuebird/domain/languages';
import type { WordBookErrorCode } from '@cuebird/domain/word-books/errorCodes';

export const wordBookErrors: Record<WordBookErrorCode, LocalizedText> = {
  notebookFull: {
    en: 'Your notebook is full. Delete some words you have mastered to make room.',
    zh: '生词本已满，请先删除一些已掌握的单词。',
  },
  tooFewWords: {
    en: "There aren't enough words for this test. Choose fewer questions or other words.",
    zh: '单词数量不够，请减少题数或更换范围。',
  },
};
