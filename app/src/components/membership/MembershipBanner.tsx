import {
  getMembershipStatus,
  type MembershipStatus,
  type Subscription,
} from '@cuebird/domain/membership/subscription';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Mascot, type MascotPose } from '@/components/ui/Mascot';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';

import { useMembershipTexts } from './useMembershipTexts';

const POSES: Record<MembershipStatus, MascotPose> = {
  free: 'listening',
  active: 'cheering',
  granted: 'cheering',
  cancelled: 'speaking',
  grace: 'puzzled',
  expired: 'reading',
};

export function MembershipBanner({
  subscription,
}: {
  subscription: Subscription | null;
}): ReactElement {
  const { isTablet } = useLayout();
  const { title, message } = useMembershipTexts(subscription);
  const status = getMembershipStatus(subscription);
  return (
    <Card tint="primary" gap="xs">
      <Row gap="md">
        <Column fill gap="xs">
          {status === 'grace' ? (
            <Icon name="alert-circle" color="weak" size={28} />
          ) : (
            <Icon name="diamond" color="fair" size={28} />
          )}
          <Text role="heading" variant={isTablet ? 'title' : 'headline'}>
            {title}
          </Text>
          {isTablet && <Text>{message}</Text>}
        </Column>
        <Mascot pose={POSES[status]} size={isTablet ? 150 : 84} />
      </Row>
      {!isTablet && <Text>{message}</Text>}
    </Card>
  );
}
