import { ApiRefusal } from '@cuebird/domain/api/responses';

import { ConnectionError } from '@/data/apiClient';

import { ERROR_MESSAGES } from './errorMessages';
import { i18n } from './i18n';

export function describeErrorCode(errorCode: string): string {
  return (
    ERROR_MESSAGES[errorCode]?.[i18n.language === 'zh' ? 'zh' : 'en'] ?? i18n.t('unknownError')
  );
}

/** Returns the cause of error in the learner's words. */
export function describeError(error: unknown): string {
  if (error instanceof ApiRefusal) return describeErrorCode(error.errorCode);
  return i18n.t(error instanceof ConnectionError ? 'offlineMessage' : 'unknownError');
}
