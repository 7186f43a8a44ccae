import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { TintName } from '@/theme/theme';

interface Props {
  icon: IconName;
  tint: TintName;
  title: string;
  message: string;
  /** The actions that the status offers. */
  children: ReactNode;
}

export function ScheduleStatus({ icon, tint, title, message, children }: Props): ReactElement {
  return (
    <Card gap="sm">
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tint={tint} />
        <Column fill>
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
