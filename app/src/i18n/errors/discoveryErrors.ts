import type { DiscoveryErrorCode } from '@cuebird/domain/discovery/errorCodes';
import type { LocalizedText } from '@cuebird/domain/languages';

export const discoveryErrors: Record<DiscoveryErrorCode, LocalizedText> = {
  nothingToRecommend: {
    en: 'There are no clips to recommend in this language yet.',
    zh: '这门语言暂时还没有可推荐的片段。',
  },
};
