import type { RelatedLearner } from '@cuebird/domain/community/learners';
import type { ReactElement } from 'react';

import { useOpenCommunityItem } from '@/components/community/useOpenCommunityItem';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';

import { RelationButtons } from './RelationButtons';

export function FriendRow({ learner }: { learner: RelatedLearner }): ReactElement {
  const openItem = useOpenCommunityItem();
  return (
    <ListRow
      leading={<Avatar avatarId={learner.avatarId} />}
      title={learner.displayName}
      trailing={learner.relation !== 'friend' && <RelationButtons learner={learner} />}
      onPress={() => openItem({ kind: 'learner', id: learner.id })}
    />
  );
}
