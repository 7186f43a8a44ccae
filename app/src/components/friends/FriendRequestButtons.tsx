import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { useFriendsQuery } from '@/data/friends';

import { RelationButtons } from './RelationButtons';

/** Accept and Decline, for as long as the request of requesterId is unanswered. */
export function FriendRequestButtons({ requesterId }: { requesterId: string }): ReactNode {
  const requester = useFriendsQuery().data?.learners.find(({ id }) => id === requesterId);
  if (requester?.relation !== 'requestReceived') return null;
  return (
    <Row justify="flex-end">
      <RelationButtons learner={requester} />
    </Row>
  );
}
