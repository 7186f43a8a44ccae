import type { Channel } from '@cuebird/domain/listen/episode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CHANNEL_HUES, ChannelArt } from '@/components/artwork/ChannelArt';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';

interface Props {
  channel: Channel;
  artSize: number;
  /** Puts the art beside the name, for a card that spans the grid. */
  isWide?: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function ChannelCard({ channel, artSize, isWide, ...cardProps }: Props): ReactElement {
  const { t } = useTranslation('listen');
  const { theme, episodeCount, heardCount } = channel;
  const color = useTheme().tints[CHANNEL_HUES[theme]].text;
  const align = isWide ? 'left' : 'center';
  const name = t(`channels.${theme}.name`);
  const totalText =
    episodeCount > 0 ? t('episodeCount', { count: episodeCount }) : t('emptyChannel.title');
  const countText = heardCount > 0 ? t('heardCount', { heardCount, episodeCount }) : totalText;
  return (
    <Card
      {...cardProps}
      label={`${name}, ${countText}`}
      tint={CHANNEL_HUES[theme]}
      gap={isWide ? 'lg' : 'sm'}
      style={isWide ? styles.wide : styles.tile}
    >
      <ChannelArt theme={theme} size={artSize} />
      <Column fill={isWide}>
        <Text variant="row" weight="bold" align={align}>
          {name}
        </Text>
        <Text variant="caption" weight="medium" align={align} style={{ color }}>
          {countText}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center' },
  wide: { flexDirection: 'row', alignItems: 'center' },
});
