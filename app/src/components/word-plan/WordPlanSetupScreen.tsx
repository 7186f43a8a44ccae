import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/routes';

import { PlanSetup } from './PlanSetup';

export function WordPlanSetupScreen({
  navigation,
  route,
}: ScreenProps<'WordPlanSetup'>): ReactElement {
  return (
    <PlanSetup
      initialBookId={route.params?.bookId}
      onSaved={() => navigation.popTo('Tabs', { screen: 'Words' })}
    />
  );
}
