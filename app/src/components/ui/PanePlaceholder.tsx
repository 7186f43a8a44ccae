import type { ReactElement } from 'react';

import { Column } from './Column';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
}

/** Fills a detail pane without a selection. The list beside it shows the mascot, if any. */
export function PanePlaceholder({ icon, message }: Props): ReactElement {
  return (
    <Column fill gap="md" align="center" justify="center">
      <Icon name={icon} color="faint" size={64} />
      <Text color="muted">{message}</Text>
    </Column>
  );
}
