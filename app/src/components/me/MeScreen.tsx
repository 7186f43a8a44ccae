import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/data/profile';

import { AccountActions } from './AccountActions';
import { LevelCard } from './LevelCard';
import { ProfileCard } from './ProfileCard';
import { UnsentChangesCard } from './UnsentChangesCard';

const ROWS = [
  { routeName: 'ReportCenter', icon: 'stats-chart', tint: 'indigo' },
  { routeName: 'StudyPlan', icon: 'calendar', tint: 'green' },
  { routeName: 'MyWorks', icon: 'mic', tint: 'rose' },
  { routeName: 'Notebook', icon: 'bookmark', tint: 'amber' },
  { routeName: 'CreationCenter', icon: 'videocam', tint: 'purple' },
  { routeName: 'Moderation', icon: 'shield-checkmark', tint: 'teal' },
] as const;

export function MeScreen(): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const navigation = useNavigation();
  const { role } = useProfile();
  return (
    <Screen headerKind="large" title={t('common:tabs.Me')}>
      <ProfileCard isSelected={false} onPress={() => navigation.navigate('EditProfile')} />
      <LevelCard />
      <UnsentChangesCard />
      <ListCard>
        {ROWS.filter(({ routeName }) => routeName !== 'Moderation' || role === 'moderator').map(
          ({ routeName, ...row }) => (
            <ListRow
              key={routeName}
              {...row}
              title={t(`rows.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ),
        )}
      </ListCard>
      <AccountActions />
    </Screen>
  );
}
