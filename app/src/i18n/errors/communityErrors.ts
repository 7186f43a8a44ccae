import type { CommunityErrorCode } from '@cuebird/domain/community/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const communityErrors: Record<CommunityErrorCode, LocalizedText> = {};
