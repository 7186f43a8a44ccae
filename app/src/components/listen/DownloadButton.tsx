import type { EpisodeSummary } from '@cuebird/domain/listen/episode';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { useDownloadControl } from './useDownloadControl';

const ICON_SIZE = 26;

export function DownloadButton({ episode }: { episode: EpisodeSummary }): ReactElement {
  const { label, icon, color, caption, progress, onPress } = useDownloadControl(episode);
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      {progress === undefined ? (
        <Icon name={icon} color={color} size={ICON_SIZE} />
      ) : (
        <ProgressRing label={caption} progress={progress} size={ICON_SIZE}>
          <Icon name="stop" color={color} size={10} />
        </ProgressRing>
      )}
      <Text variant="micro" color={color} isTabular>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 60, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
});
