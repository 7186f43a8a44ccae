import { getProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import { getMembershipEndpoint } from '@cuebird/domain/membership/endpoints';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipCard } from '@/components/membership/MembershipCard';
import { MembershipView } from '@/components/membership/MembershipView';
import { ReportCenterScreen } from '@/components/progress/ReportCenterScreen';
import { StudyPlanScreen } from '@/components/study-plan/StudyPlanScreen';
import { Grid } from '@/components/ui/Grid';
import type { IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { invalidateEndpoints } from '@/data/endpointHooks';
import { useProfile } from '@/data/profile';
import { useAccount } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import type { TintName } from '@/theme/theme';

import { AccountActions } from './AccountActions';
import { LevelCard } from './LevelCard';
import { ProfileCard } from './ProfileCard';
import { SettingsScreen } from './SettingsScreen';
import { UnsentChangesCard } from './UnsentChangesCard';

/** These open beside the list when the layout is split. A form would lose its input there. */
const DETAIL_PANES = {
  Paywall: MembershipView,
  ReportCenter: ReportCenterScreen,
  StudyPlan: StudyPlanScreen,
  Settings: SettingsScreen,
};
type PaneName = keyof typeof DETAIL_PANES;
type RowName =
  | 'ReportCenter'
  | 'StudyPlan'
  | 'MyWorks'
  | 'Notebook'
  | 'CreationCenter'
  | 'Friends'
  | 'Moderation'
  | 'Settings';

function hasDetailPane(routeName: string): routeName is PaneName {
  return routeName in DETAIL_PANES;
}

export function MeScreen(): ReactElement {
  const { t } = useTranslation(['me', 'common', 'lessons']);
  const navigation = useNavigation();
  const { queryClient } = useAccount();
  const { isTablet, isSplit } = useLayout();
  const { role } = useProfile();
  const [paneName, setPaneName] = useState<PaneName>('ReportCenter');
  const selectedName = isSplit ? paneName : null;
  const DetailPane = DETAIL_PANES[paneName];

  function openDestination(routeName: PaneName | RowName): void {
    if (isSplit && hasDetailPane(routeName)) setPaneName(routeName);
    else navigation.navigate(routeName);
  }

  function renderRow(routeName: RowName, icon: IconName, tint: TintName): ReactElement {
    return (
      <ListRow
        title={t(`rows.${routeName}`)}
        titleColor={routeName === selectedName ? 'primary' : 'text'}
        icon={icon}
        tint={tint}
        onPress={() => openDestination(routeName)}
      />
    );
  }

  const list = (
    <Screen
      headerKind="large"
      title={t('common:tabs.Me')}
      onRefresh={() =>
        invalidateEndpoints(queryClient, [getProfileEndpoint, getMembershipEndpoint])
      }
    >
      <ProfileCard />
      <UnsentChangesCard />
      <Grid columnCount={isTablet && !isSplit ? 2 : 1}>
        <LevelCard />
        <MembershipCard
          isSelected={selectedName === 'Paywall'}
          onPress={() => openDestination('Paywall')}
        />
        <ListCard>
          {renderRow('ReportCenter', 'stats-chart', 'indigo')}
          {renderRow('StudyPlan', 'calendar', 'green')}
          <ListRow
            title={t('lessons:title')}
            icon="school"
            tint="blue"
            onPress={() => navigation.navigate('LessonList', { module: 'pronunciation' })}
          />
          {renderRow('Notebook', 'bookmark', 'amber')}
        </ListCard>
        <ListCard>
          {renderRow('MyWorks', 'mic', 'rose')}
          {renderRow('CreationCenter', 'videocam', 'purple')}
          {renderRow('Friends', 'people', 'indigo')}
          {role === 'moderator' && renderRow('Moderation', 'shield-checkmark', 'teal')}
          {renderRow('Settings', 'settings', 'neutral')}
        </ListCard>
      </Grid>
      <AccountActions />
    </Screen>
  );
  return <SplitView list={list} detail={<DetailPane />} />;
}
