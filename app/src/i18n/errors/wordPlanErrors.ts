import type { LocalizedText } from '@cuebird/domain/languages';
import type { WordPlanErrorCode } from '@cuebird/domain/word-plan/errorCodes';

export const wordPlanErrors: Record<WordPlanErrorCode, LocalizedText> = {
  wordPlanMissing: { en: 'Start a word plan first.', zh: '请先制定单词计划。' },
  examDateTooEarly: { en: 'Choose an exam date after today.', zh: '请选择今天之后的考试日期。' },
  quickCheckUnavailable: {
    en: 'Too few words are left in this book for a quick check.',
    zh: '这本词书剩下的单词太少，无需快速筛词。',
  },
};
