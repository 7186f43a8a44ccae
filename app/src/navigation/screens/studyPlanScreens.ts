import type { ScreenDefinitions } from '../routes';

export type StudyPlanParams = {
  StudyPlan: undefined;
  ReportCenter: undefined;
};

export const studyPlanScreens: ScreenDefinitions<StudyPlanParams> = {};
