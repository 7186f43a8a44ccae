import {
  findNextEpisode,
  listCharacters,
  type Series,
  type SeriesEpisode,
} from '@cuebird/domain/discovery/series';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipDetail } from '@/components/clips/ClipDetail';
import { UnlockButton } from '@/components/clips/UnlockButton';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SplitView } from '@/components/ui/SplitView';
import { useLayout } from '@/hooks/useLayout';

import { CharacterPicker } from './CharacterPicker';
import { EpisodeCard } from './EpisodeCard';
import { SeriesHeader } from './SeriesHeader';

interface Props {
  series: Series;
  onRefresh(): unknown;
}

export function SeriesOverview({ series, onRefresh }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const { isSplit } = useLayout();
  const [chosenSpeaker, setChosenSpeaker] = useState<string>();
  const [chosenEpisodeId, setChosenEpisodeId] = useState<string>();
  const characters = listCharacters(series.episodes);
  const speaker = chosenSpeaker ?? series.lastSpeaker ?? characters[0].name;
  const nextEpisode = findNextEpisode(series.episodes, speaker) ?? series.episodes[0];
  const selectedEpisodeId = chosenEpisodeId ?? nextEpisode.id;

  function chooseSpeaker(name: string): void {
    setChosenSpeaker(name);
    setChosenEpisodeId(undefined);
  }

  function openEpisode({ id }: SeriesEpisode): void {
    if (isSplit) setChosenEpisodeId(id);
    else navigation.navigate('ClipDetail', { clipId: id, speaker });
  }

  const primaryAction = nextEpisode.isLocked ? (
    <UnlockButton clipId={nextEpisode.id} />
  ) : (
    <Button
      label={t('series.dubEpisode', { number: nextEpisode.series?.episodeNumber, name: speaker })}
      icon="mic"
      onPress={() => navigation.navigate('Studio', { clipId: nextEpisode.id, speaker })}
    />
  );

  return (
    <SplitView
      list={
        <Screen title={t('kind.series')} footer={!isSplit && primaryAction} onRefresh={onRefresh}>
          <SeriesHeader series={series} />
          <SectionHeader title={t('series.characters')} />
          <CharacterPicker characters={characters} speaker={speaker} onChange={chooseSpeaker} />
          <SectionHeader title={t('series.episodes')} />
          <Column gap="sm">
            {series.episodes.map((episode) => (
              <EpisodeCard
                key={episode.id}
                episode={episode}
                speaker={speaker}
                isSelected={isSplit && episode.id === selectedEpisodeId}
                onPress={() => openEpisode(episode)}
              />
            ))}
          </Column>
        </Screen>
      }
      detail={
        <ClipDetail
          clipId={selectedEpisodeId}
          speaker={speaker}
          startsPlaying={chosenEpisodeId !== undefined}
        />
      }
    />
  );
}
