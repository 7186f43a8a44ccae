import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePublicProfileQuery } from '@/data/friends';
import { useProfile } from '@/data/profile';
import { useStudyStatusQuery } from '@/data/studyPlan';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['me', 'common', 'account', 'community']);
  const navigation = useNavigation();
  const { id, avatarId, displayName, learnLang, goal } = useProfile();
  const streak = useStudyStatusQuery().data?.streak;
  const totals = usePublicProfileQuery(id).data;
  return (
    <Card>
      <Touchable
        label={`${displayName}, ${t('editProfile')}`}
        onPress={() => navigation.navigate('EditProfile')}
      >
        {' '}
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
      </Touchable>
      <Row gap="sm" align="stretch">
        <StatTile value={streak ?? '–'} label={t('streak')} />
        <StatTile value={totals?.workCount ?? '–'} label={t('published')} />
        <StatTile value={totals?.likeCount ?? '–'} label={t('community:profile.likeCount')} />
      </Row>
    </Card>
  );
}
