import type { ChannelTheme, EpisodeSummary } from '@cuebird/domain/listen/episode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CHANNEL_HUES, ChannelArt } from '@/components/artwork/ChannelArt';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccountStore } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { selectProgress } from '@/services/listen/episodeProgress';
import { listeningHistoryStore } from '@/storage/listenStores';

import { useOpenEpisode } from './listenHooks';

interface Props {
  theme: ChannelTheme;
  playableEpisodes: EpisodeSummary[];
}

/** Describes a channel. Its button plays the first unheard episode, or else the first one. */
export function ChannelBanner({ theme, playableEpisodes }: Props): ReactElement {
  const { t } = useTranslation('listen');
  const { isTablet } = useLayout();
  const openEpisode = useOpenEpisode();
  const unheardEpisode = useAccountStore(listeningHistoryStore, (history) =>
    playableEpisodes.find((episode) => !selectProgress(history, episode).isHeard),
  );
  const firstEpisode = unheardEpisode ?? playableEpisodes.at(0);
  return (
    <Card tint={CHANNEL_HUES[theme]}>
      <Row gap={isTablet ? 'xl' : 'lg'}>
        <ChannelArt theme={theme} size={isTablet ? 180 : 96} />
        <Column fill gap="md" align="flex-start">
          <Text variant={isTablet ? 'headline' : 'section'}>
            {t(`channels.${theme}.description`)}
          </Text>
          {firstEpisode && (
            <Button
              label={t(unheardEpisode ? 'startChannel' : 'restartChannel')}
              icon="play"
              size="small"
              onPress={() => openEpisode(firstEpisode)}
            />
          )}
        </Column>
      </Row>
    </Card>
  );
}
