import type { Episode } from '@cuebird/domain/listen/episode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';
import { syncProgress } from '@/services/listen/episodeProgress';
import { listenSettingsStore, PLAYBACK_RATES } from '@/storage/listenStores';

import { useEpisodePlayer, useEpisodeProgress } from '../listenHooks';

const RATE_OPTIONS = PLAYBACK_RATES.map((value) => ({ value, label: `${value}×` }));

interface Props {
  episode: Episode;
  isVisible: boolean;
  onClose(): void;
}

export function PlayerOptionsSheet({ episode, isVisible, onClose }: Props): ReactElement {
  const { t } = useTranslation('listen');
  const account = useAccount();
  const player = useEpisodePlayer();
  const settingsStore = account.getStore(listenSettingsStore);
  const settings = useStore(settingsStore);
  const { isHeard } = useEpisodeProgress(episode);
  const { selectTranslation } = useFormat();
  const hasTranslation = episode.lines.some((line) => selectTranslation(line.translations));
  // Held apart from episode, which autoplay can change while the report is open.
  const [reportedId, setReportedId] = useState<string | null>(null);

  function openReport(): void {
    onClose();
    setReportedId(episode.id);
  }

  if (reportedId) {
    const target = { kind: 'episode', id: reportedId } as const;
    return <ReportSheet target={target} isVisible onClose={() => setReportedId(null)} />;
  }
  return (
    <Sheet title={t('player.options')} isVisible={isVisible} onClose={onClose}>
      <Text variant="label" color="muted">
        {t('player.speed')}
      </Text>
      <SegmentedControl
        options={RATE_OPTIONS}
        value={settings.playbackRate}
        onChange={(playbackRate) => player.setPlaybackRate(playbackRate)}
      />
      <Column>
        <SwitchRow
          title={t('player.autoplay')}
          icon="play-skip-forward"
          isOn={settings.isAutoplayOn}
          onChange={(isAutoplayOn) => settingsStore.setState({ isAutoplayOn })}
        />
        {hasTranslation && (
          <SwitchRow
            title={t('player.translation')}
            icon="language"
            isOn={settings.showsTranslation}
            onChange={(showsTranslation) => settingsStore.setState({ showsTranslation })}
          />
        )}
        <SwitchRow
          title={t('episode.heard')}
          icon="checkmark-circle"
          tint="good"
          isOn={isHeard}
          onChange={(isOn) => syncProgress(account, episode, { isHeard: isOn })}
        />
        {episode.ownerId !== null && episode.ownerId !== account.id && (
          <ListRow title={t('player.report')} icon="flag" tint="weak" onPress={openReport} />
        )}
      </Column>
    </Sheet>
  );
}
