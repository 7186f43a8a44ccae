export type StudyPlanErrorCode = never;
