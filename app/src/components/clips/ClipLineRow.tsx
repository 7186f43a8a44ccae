import type { Line, LineWord, Speaker } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { LineText } from '@/components/lines/LineText';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

interface Props {
  line: Line;
  speaker: Speaker | undefined;
  isPlaying: boolean;
  isLocked: boolean;
  onPlay(): void;
  onWordPress(word: LineWord): void;
}

export function ClipLineRow({
  line,
  speaker,
  isPlaying,
  isLocked,
  onPlay,
  onWordPress,
}: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const translation = useFormat().selectTranslation(line.translations);
  const idleIcon = isLocked ? 'lock-closed' : 'play';
  // The row is not an accessibility element, so that a screen reader reaches the words in it.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPlay} style={styles.row}>
      {speaker && <Avatar avatarId={speaker.avatarId} size={36} />}
      <Column fill>
        {speaker && (
          <Text variant="caption" weight="semibold" color="accent">
            {speaker.name}
          </Text>
        )}
        <LineText
          line={line}
          variant="row"
          weight="regular"
          color={isPlaying ? 'primary' : 'text'}
          onWordPress={onWordPress}
        />
        {translation ? (
          <Text variant="caption" color="muted">
            {translation}
          </Text>
        ) : null}
      </Column>
      <IconButton
        label={t('clip.hearLine', { number: line.index + 1 })}
        icon={isPlaying ? 'volume-high' : idleIcon}
        variant={isPlaying ? 'primary' : 'soft'}
        size={32}
        onPress={onPlay}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
});
