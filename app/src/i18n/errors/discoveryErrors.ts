import type { DiscoveryErrorCode } from '@cuebird/domain/discovery/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const discoveryErrors: Record<DiscoveryErrorCode, LocalizedText> = {};
