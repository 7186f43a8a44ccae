import type { Channel, ChannelTheme } from '@cuebird/domain/listen/episode';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Grid } from '@/components/ui/Grid';
import { useLayout } from '@/hooks/useLayout';

import { ChannelCard } from './ChannelCard';

interface Props {
  channels: Channel[];
  selectedTheme: string | null;
  onOpen(theme: ChannelTheme): void;
}

export function ChannelGrid({ channels, selectedTheme, onOpen }: Props): ReactElement {
  const { isTablet, isSplit } = useLayout();
  const isFullWidthTablet = isTablet && !isSplit;
  const [wideChannels, tileChannels] = partition(channels, ({ theme }) => theme === 'community');

  function renderCard(channel: Channel, artSize: number, isWide?: boolean): ReactElement {
    return (
      <ChannelCard
        key={channel.id}
        channel={channel}
        artSize={artSize}
        isWide={isWide}
        isSelected={channel.theme === selectedTheme}
        onPress={() => onOpen(channel.theme)}
      />
    );
  }

  return (
    <>
      <Grid columnCount={isFullWidthTablet ? 3 : 2}>
        {tileChannels.map((channel) => renderCard(channel, isFullWidthTablet ? 150 : 76))}
      </Grid>
      {wideChannels.map((channel) => renderCard(channel, isFullWidthTablet ? 88 : 56, true))}
    </>
  );
}
