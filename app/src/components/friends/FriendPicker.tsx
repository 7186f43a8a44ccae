import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useFriendsQuery } from '@/data/friends';

interface Props {
  actionLabel: string;
  onPick(friendId: string): void;
  /** Closes the enclosing sheet before another screen opens. */
  onLeave(): void;
}

export function FriendPicker({ actionLabel, onPick, onLeave }: Props): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();

  function openFriends(): void {
    onLeave();
    navigation.navigate('Friends');
  }

  return (
    <QueryView query={useFriendsQuery()} skeleton={<SkeletonList heights={[56, 56]} />}>
      {({ learners }) => (
        <Column>
          {learners
            .filter(({ relation }) => relation === 'friend')
            .map(({ id, avatarId, displayName }) => (
              <ListRow
                key={id}
                leading={<Avatar avatarId={avatarId} size={38} />}
                title={displayName}
                value={actionLabel}
                onPress={() => onPick(id)}
              />
            ))}
          <ListRow
            icon="person-add"
            tint="neutral"
            title={t('friends.add')}
            subtitle={t('friends.addHint')}
            onPress={openFriends}
          />
        </Column>
      )}
    </QueryView>
  );
}
