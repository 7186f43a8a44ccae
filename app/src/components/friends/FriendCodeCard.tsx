import { FRIEND_CODE_LENGTH, FRIEND_LINK_PATH } from '@cuebird/domain/community/learners';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/services/toasts';

export function FriendCodeCard({ friendCode }: { friendCode: string }): ReactElement {
  const { t } = useTranslation('community');
  const groupedCode = `${friendCode.slice(0, FRIEND_CODE_LENGTH / 2)}-${friendCode.slice(FRIEND_CODE_LENGTH / 2)}`;

  function shareLink(): void {
    const message = t('friends.shareMessage', {
      code: groupedCode,
      link: createURL(`${FRIEND_LINK_PATH}/${friendCode}`),
    });
    Share.share({ message }).catch(() => showToast({ message: t('friends.shareFailed') }));
  }

  return (
    <Card tint="primary" style={styles.card}>
      <Row wrap gap="sm" justify="space-between">
        <Column>
          <Text variant="label" color="accent">
            {t('friends.yourCode')}
          </Text>
          <Text variant="headline" weight="extrabold" selectable testID="friend-code">
            {groupedCode}
          </Text>
        </Column>
        <Button label={t('friends.share')} icon="share-outline" size="small" onPress={shareLink} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
