export type ListenErrorCode = never;
