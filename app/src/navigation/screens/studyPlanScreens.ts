import { ReportCenterScreen } from '@/components/progress/ReportCenterScreen';
import { StudyPlanScreen } from '@/components/study-plan/StudyPlanScreen';
import { StudyPlanSetupScreen } from '@/components/study-plan/StudyPlanSetupScreen';

import type { ScreenDefinitions } from '../routes';

export type StudyPlanParams = {
  StudyPlan: undefined;
  StudyPlanSetup: undefined;
  ReportCenter: undefined;
};

export const studyPlanScreens: ScreenDefinitions<StudyPlanParams> = {
  StudyPlan: { component: StudyPlanScreen, path: 'study-plan' },
  StudyPlanSetup: { component: StudyPlanSetupScreen, path: 'study-plan/setup' },
  ReportCenter: { component: ReportCenterScreen, path: 'progress' },
};
