import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContestsSection } from '@/components/contests/ContestsSection';
import { FriendsView } from '@/components/friends/FriendsView';
import { RankingsSection } from '@/components/rankings/RankingsSection';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { useUnreadInboxCount } from '@/data/inbox';
import { useProfile } from '@/data/profile';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

import { CommunityItemView } from './CommunityItemView';
import { InvitesSection } from './InvitesSection';
import { CommunityPaneContext, type CommunityItem } from './useOpenCommunityItem';
import { WorksSection } from './WorksSection';

const SECTIONS = {
  rankings: RankingsSection,
  works: WorksSection,
  contests: ContestsSection,
  invites: InvitesSection,
};
const SECTION_NAMES = ['rankings', 'works', 'contests', 'invites'] as const;

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const { learnLang } = useProfile();
  const unreadCount = useUnreadInboxCount();
  const [sectionName, setSectionName] = useState<keyof typeof SECTIONS>('rankings');
  const [selectedItem, setSelectedItem] = useState<CommunityItem>();
  const Section = SECTIONS[sectionName];
  const sectionOptions = SECTION_NAMES.map((value) => ({
    value,
    label: t(`sections.${value}`),
    badgeCount: value === 'invites' ? unreadCount : 0,
  }));

  return (
    <CommunityPaneContext
      value={isSplit ? { selectedId: selectedItem?.id, selectItem: setSelectedItem } : null}
    >
      <SplitView
        list={
          <Screen
            headerKind="large"
            eyebrow={t(`common:languages.${learnLang}`)}
            title={t('common:tabs.Community')}
            headerRight={
              <IconButton
                label={t('friends.title')}
                icon="person-add"
                variant={isSplit && !selectedItem ? 'primary' : 'card'}
                onPress={() =>
                  isSplit ? setSelectedItem(undefined) : navigation.navigate('Friends')
                }
              />
            }
            isScrollable={false}
          >
            <View style={styles.sections}>
              <ChipGroup options={sectionOptions} value={sectionName} onChange={setSectionName} />
            </View>
            <Section />
          </Screen>
        }
        detail={selectedItem ? <CommunityItemView {...selectedItem} /> : <FriendsView />}
      />
    </CommunityPaneContext>
  );
}

const styles = StyleSheet.create({ sections: { paddingHorizontal: SPACING.lg } });
