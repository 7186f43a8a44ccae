export type DiscoveryErrorCode = never;
