import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { ReportView } from './ReportView';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  return <ReportView workId={route.params.workId} />;
}
