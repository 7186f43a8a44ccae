import type { ChannelTheme } from '@cuebird/domain/listen/episode';
import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import type { Hue } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';

import drawings from './channelDrawings.json';

export const CHANNEL_HUES: Record<ChannelTheme, Hue> = {
  dailyLife: 'amber',
  anime: 'rose',
  literature: 'indigo',
  vocabulary: 'green',
  songs: 'purple',
  speeches: 'blue',
  community: 'teal',
};

/** A channel's line art, for a background in the soft colour of its hue. */
export function ChannelArt({ theme, size }: { theme: ChannelTheme; size: number }): ReactElement {
  const { colors, tints } = useTheme();
  const { solid, text } = tints[CHANNEL_HUES[theme]];
  const fills: Record<string, string> = { none: 'none', card: colors.card, solid };
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <G stroke={text} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        {drawings[theme].map(([fill, path]) => (
          <Path key={path} d={path} fill={fills[fill]} />
        ))}
      </G>
    </Svg>
  );
}
