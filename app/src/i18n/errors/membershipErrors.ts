import type { MembershipErrorCode } from '@cuebird/domain/membership/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const membershipErrors: Record<MembershipErrorCode, LocalizedText> = {};
