import type { WordBookErrorCode } from '@cuebird/domain/word-books/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const wordBookErrors: Record<WordBookErrorCode, LocalizedText> = {};
