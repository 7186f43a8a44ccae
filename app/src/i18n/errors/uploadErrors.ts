import type { UploadErrorCode } from '@cuebird/domain/uploads/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const uploadErrors: Record<UploadErrorCode, LocalizedText> = {};
