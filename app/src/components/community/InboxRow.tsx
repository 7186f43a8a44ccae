import type { InboxItem } from '@cuebird/domain/community/inbox';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FriendRequestButtons } from '@/components/friends/FriendRequestButtons';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { useOpenCommunityItem, useOpenFriends } from './useOpenCommunityItem';

export function InboxRow({
  item: { event, sender, isRead, createdAt },
}: {
  item: InboxItem;
}): ReactElement {
  const { t } = useTranslation('community');
  const { formatTimeAgo } = useFormat();
  const navigation = useNavigation();
  const openItem = useOpenCommunityItem();
  const openFriends = useOpenFriends();
  const message = t(`inbox.events.${event.kind}`, {
    name: sender?.displayName,
    title: 'title' in event ? event.title : '',
  });

  function openSubject(): void {
    if ('contestId' in event) openItem({ kind: 'contest', id: event.contestId });
    else if ('jointDubId' in event) openItem({ kind: 'joint-dub', id: event.jointDubId });
    else if ('uploadId' in event) navigation.navigate('Upload', { uploadId: event.uploadId });
    else if ('workId' in event) navigation.navigate('Report', { workId: event.workId });
    else if (event.kind === 'profileReset') navigation.navigate('EditProfile');
    else openFriends();
  }

  return (
    <Card gap="xs" style={styles.card}>
      <Touchable label={message} style={styles.row} onPress={openSubject}>
        {sender ? (
          <Avatar avatarId={sender.avatarId} size={44} />
        ) : (
          <IconTile icon={'contestId' in event ? 'flash' : 'shield-checkmark'} size={44} />
        )}
        <Column fill>
          <Text weight={isRead ? 'regular' : 'semibold'}>{message}</Text>
          {'reason' in event && (
            <Text variant="caption" color="weak">
              {event.reason}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {formatTimeAgo(createdAt)}
          </Text>
        </Column>
        {isRead ? (
          <Icon name="chevron-forward" color="muted" size={18} />
        ) : (
          <Icon name="ellipse" color="primary" size={12} />
        )}
      </Touchable>
      {event.kind === 'friendRequested' && sender && (
        <FriendRequestButtons requesterId={sender.id} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
