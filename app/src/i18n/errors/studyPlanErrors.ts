import type { StudyPlanErrorCode } from '@cuebird/domain/study-plan/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const studyPlanErrors: Record<StudyPlanErrorCode, LocalizedText> = {};
