import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function LegalScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
