import type { LessonErrorCode } from '@cuebird/domain/lessons/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const lessonErrors: Record<LessonErrorCode, LocalizedText> = {};
