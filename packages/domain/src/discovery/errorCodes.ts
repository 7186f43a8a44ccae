export type DiscoveryErrorCode = 'nothingToRecommend';
