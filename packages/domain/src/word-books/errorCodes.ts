export type WordBookErrorCode = never;
