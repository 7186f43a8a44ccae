import type { ChannelTheme } from '@cuebird/domain/listen/episode';
import type { ReactElement } from 'react';

import { CHANNEL_HUES, ChannelArt } from '@/components/artwork/ChannelArt';
import { Column } from '@/components/ui/Column';
import { useTheme } from '@/theme/theme';

export function ChannelThumbnail({
  theme,
  size,
}: {
  theme: ChannelTheme;
  size: number;
}): ReactElement {
  const backgroundColor = useTheme().tints[CHANNEL_HUES[theme]].soft;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.2, backgroundColor }}
    >
      <ChannelArt theme={theme} size={size * 0.74} />
    </Column>
  );
}
