import { isEpisodeLocked, type ChannelTheme } from '@cuebird/domain/listen/episode';
import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_HUES, ChannelArt } from '@/components/artwork/ChannelArt';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { DetailPaneContext } from '@/components/ui/SplitView';
import { Text } from '@/components/ui/Text';
import { useEpisodePages } from '@/data/listen';
import { useProfile } from '@/data/profile';
import { useLayout } from '@/hooks/useLayout';

import { ChannelDownloadSummary } from './ChannelDownloadSummary';
import { EpisodeRow } from './EpisodeRow';
import { MiniPlayer } from './MiniPlayer';

export function ChannelView({ theme }: { theme: ChannelTheme }): ReactElement {
  const { t } = useTranslation('listen');
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const isAboveTabBar = use(DetailPaneContext);
  const profile = useProfile();
  const query = useEpisodePages(theme);
  const playableEpisodes =
    query.data?.filter((episode) => !isEpisodeLocked(episode, profile)) ?? [];
  const canDownloadAll = playableEpisodes.length > 0 && !query.hasNextPage;
  return (
    <Screen
      title={t(`channels.${theme}.name`)}
      isScrollable={false}
      toolbar={!isAboveTabBar && <MiniPlayer />}
      footer={canDownloadAll && <ChannelDownloadSummary episodes={playableEpisodes} />}
    >
      <PagedList
        query={query}
        getKey={(episode) => episode.id}
        renderItem={(episode) => <EpisodeRow episode={episode} />}
        header={
          <Card tint={CHANNEL_HUES[theme]}>
            <Row gap={isTablet ? 'xl' : 'lg'}>
              <ChannelArt theme={theme} size={isTablet ? 140 : 96} />
              <Text variant={isTablet ? 'headline' : 'section'}>
                {t(`channels.${theme}.description`)}
              </Text>
            </Row>
          </Card>
        }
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
