import { ReportScreen } from '@/components/report/ReportScreen';
import { StudioScreen } from '@/components/studio/StudioScreen';
import { MyWorksScreen } from '@/components/works/MyWorksScreen';
import { UnsentChangesScreen } from '@/components/works/UnsentChangesScreen';

import type { ScreenDefinitions } from '../routes';

export type StudioParams = {
  /** Resumes workId if given, else the learner's draft of this clip and role, else starts a work. */
  Studio: { clipId: string; speaker?: string; workId?: string; lineIndex?: number };
  Report: { workId: string };
  MyWorks: undefined;
  UnsentChanges: undefined;
};

export const studioScreens: ScreenDefinitions<StudioParams> = {
  Studio: { component: StudioScreen, path: 'studio/:clipId', parse: { lineIndex: Number } },
  Report: { component: ReportScreen, path: 'reports/:workId' },
  MyWorks: { component: MyWorksScreen, path: 'my-works' },
  UnsentChanges: { component: UnsentChangesScreen, path: 'unsent-changes' },
};
