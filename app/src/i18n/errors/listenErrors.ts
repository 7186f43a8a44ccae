import type { ListenErrorCode } from '@cuebird/domain/listen/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const listenErrors: Record<ListenErrorCode, LocalizedText> = {};
