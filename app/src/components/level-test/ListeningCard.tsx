import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/lessons/PromptCard';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useAudioClipPlayer } from '@/hooks/useAudioClipPlayer';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  audioPath: string;
  /** Played when the downloaded file at audioPath is missing. */
  audioUrl: string;
}

/** Plays a listening item once by itself, and again on request. */
export function ListeningCard({ audioPath, audioUrl }: Props): ReactElement {
  const { t } = useTranslation('levelTest');
  const { isTablet } = useLayout();
  const { api, services } = useAccount();
  const { isPlaying, playAudio, stopAudio } = useAudioClipPlayer();
  const { data: uri } = useQuery({
    queryKey: ['levelTestAudio', audioPath],
    queryFn: async () => (await services.fileStore.getUri(audioPath)) ?? api.resolveUrl(audioUrl),
  });

  useEffect(() => {
    if (uri) void playAudio(uri);
  }, [playAudio, uri]);

  return (
    <PromptCard>
      <IconButton
        label={t(isPlaying ? 'question.stop' : 'question.play')}
        icon={isPlaying ? 'stop' : 'play'}
        variant="primary"
        size={isTablet ? 120 : 72}
        onPress={() => (isPlaying || !uri ? stopAudio() : playAudio(uri))}
      />
      <Text variant="row" color="accent">
        {t(isPlaying ? 'question.playing' : 'question.replay')}
      </Text>
    </PromptCard>
  );
}
