import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/data/profile';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['me', 'common', 'account']);
  const navigation = useNavigation();
  const { avatarId, displayName, learnLang, goal } = useProfile();
  return (
    <Card
      label={`${displayName}, ${t('editProfile')}`}
      onPress={() => navigation.navigate('EditProfile')}
    >
      <Row gap="lg">
        <Avatar avatarId={avatarId} size={72} />
        <Column fill>
          <Text variant="label" color="accent">
            {t(`common:languages.${learnLang}`)}
          </Text>
          <Text variant="headline" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption" color="muted">
            {t(`account:goals.${goal}`)}
          </Text>
        </Column>
        <Icon name="create-outline" color="muted" size={22} />
      </Row>
    </Card>
  );
}
