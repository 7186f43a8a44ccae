export type CommunityErrorCode = never;
