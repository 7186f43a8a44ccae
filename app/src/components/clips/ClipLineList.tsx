import type { Clip, Line } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useClipPlayerState } from '@/hooks/useClipPlayer';
import type { ClipPlayback } from '@/services/audio/clipPlayback';

import { ClipLineRow } from './ClipLineRow';
import { useAddClipWord } from './useAddClipWord';
import { useCurrentLine } from './useCurrentLine';

interface Props {
  clip: Clip;
  playback: ClipPlayback;
}

export function ClipLineList({ clip, playback }: Props): ReactElement {
  const { t } = useTranslation('discovery');
  const navigation = useNavigation();
  const addWord = useAddClipWord(clip);
  const currentLine = useCurrentLine(playback, clip.lines);
  const isPlaying = useClipPlayerState(playback, (state) => state.isPlaying);
  const isLocked = clip.mediaUrl === null;
  const shownSpeakers = clip.speakers.length > 1 ? clip.speakers : [];

  function playLine({ startMs, endMs }: Line): void {
    if (isLocked) navigation.navigate('Paywall', { clipId: clip.id });
    else void playback.playRange({ startMs, endMs });
  }

  return (
    <Column gap="sm">
      <ListCard>
        {clip.lines.map((line) => (
          <ClipLineRow
            key={line.index}
            line={line}
            isLocked={isLocked}
            speaker={shownSpeakers.find(({ name }) => name === line.speaker)}
            isPlaying={isPlaying && line === currentLine}
            onPlay={() => playLine(line)}
            onWordPress={(word) => addWord(line, word)}
          />
        ))}
      </ListCard>
      {!isLocked && (
        <Text variant="caption" color="muted" align="center">
          {t('clip.linesHint')}
        </Text>
      )}
    </Column>
  );
}
