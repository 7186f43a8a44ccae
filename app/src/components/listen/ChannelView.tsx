import { isEpisodeLocked, type ChannelTheme } from '@cuebird/domain/listen/episode';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { useEpisodePages } from '@/data/listen';
import { useProfile } from '@/data/profile';

import { ChannelBanner } from './ChannelBanner';
import { ChannelDownloadSummary } from './ChannelDownloadSummary';
import { EpisodeRow } from './EpisodeRow';
import { MiniPlayer } from './MiniPlayer';

export function ChannelView({ theme }: { theme: ChannelTheme }): ReactElement {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const isInDetailPane = use(DetailPaneContext);
  const profile = useProfile();
  const query = useEpisodePages(theme);
  const playableEpisodes =
    query.data?.filter((episode) => !isEpisodeLocked(episode, profile)) ?? [];
  const canDownloadAll = playableEpisodes.length > 0 && !query.hasNextPage;
  return (
    <Screen
      title={t(`channels.${theme}.name`)}
      isScrollable={false}
      toolbar={!isInDetailPane && <MiniPlayer />}
      footer={canDownloadAll && <ChannelDownloadSummary episodes={playableEpisodes} />}
    >
      <PagedList
        query={query}
        getKey={(episode) => episode.id}
        renderItem={(episode) => <EpisodeRow episode={episode} />}
        header={<ChannelBanner theme={theme} playableEpisodes={playableEpisodes} />}
        emptyState={
          <EmptyState
            pose="listening"
            title={t('emptyChannel.title')}
            message={t('emptyChannel.message')}
            action={{
              label: t('emptyChannel.action'),
              onPress: () => navigation.navigate('CreationCenter'),
            }}
          />
        }
      />
    </Screen>
  );
}
