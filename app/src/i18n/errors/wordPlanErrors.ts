import type { WordPlanErrorCode } from '@cuebird/domain/word-plan/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const wordPlanErrors: Record<WordPlanErrorCode, LocalizedText> = {};
