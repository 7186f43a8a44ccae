import {
  isEpisodeLocked,
  type ChannelTheme,
  type EpisodeSummary,
} from '@cuebird/domain/listen/episode';
import { useNavigation } from '@react-navigation/native';
import { compact, maxBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { SplitView } from '@/components/ui/SplitView';
import { useChannelsQuery } from '@/data/listen';
import { useProfile } from '@/data/profile';
import { useAccountStore } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { selectProgress } from '@/services/listen/episodeProgress';
import { listeningHistoryStore } from '@/storage/listenStores';

import { ChannelGrid } from './ChannelGrid';
import { ChannelView } from './ChannelView';
import { ContinueCard } from './ContinueCard';
import { StorageScreen } from './storage/StorageScreen';
import { StorageRow } from './StorageRow';

type Section = ChannelTheme | 'storage';

/** Chooses between the server's suggestion and this device's last episode, which may be unsent. */
function useFeaturedEpisode(suggestedEpisode?: EpisodeSummary | null): EpisodeSummary | undefined {
  const profile = useProfile();
  return useAccountStore(listeningHistoryStore, (history) => {
    const candidates = compact([suggestedEpisode, history.lastEpisode]).filter((episode) => {
      const { positionMs, isHeard } = selectProgress(history, episode);
      const isPlayable = episode.lang === profile.learnLang && !isEpisodeLocked(episode, profile);
      return isPlayable && (positionMs > 0 || (episode === suggestedEpisode && !isHeard));
    });
    return maxBy(candidates, (episode) => selectProgress(history, episode).playedAtMs);
  });
}

export function ListenScreen(): ReactElement {
  const { t } = useTranslation(['listen', 'common']);
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const { learnLang } = useProfile();
  const query = useChannelsQuery();
  const featuredEpisode = useFeaturedEpisode(query.data?.suggestedEpisode);
  const [section, setSection] = useState<Section>('dailyLife');

  function openSection(nextSection: Section): void {
    if (isSplit) setSection(nextSection);
    else if (nextSection === 'storage') navigation.navigate('Storage');
    else navigation.navigate('Channel', { theme: nextSection });
  }

  const list = (
    <Screen
      headerKind="large"
      eyebrow={t(`common:languages.${learnLang}`)}
      title={t('common:tabs.Listen')}
      onRefresh={query.refetch}
    >
      {featuredEpisode && <ContinueCard episode={featuredEpisode} />}
      {query.isPending && !featuredEpisode && <SkeletonList heights={[122]} />}
      <ListCard>
        <StorageRow onPress={() => openSection('storage')} />
      </ListCard>
      <SectionHeader title={t('channelsTitle')} />
      <QueryView query={query} skeleton={<SkeletonList heights={[156, 156, 156]} />}>
        {({ items }) => (
          <ChannelGrid
            channels={items}
            selectedTheme={isSplit ? section : null}
            onOpen={openSection}
          />
        )}
      </QueryView>
    </Screen>
  );
  const detail =
    section === 'storage' ? <StorageScreen /> : <ChannelView key={section} theme={section} />;
  return <SplitView list={list} detail={detail} />;
}
