export type WordPlanErrorCode = never;
