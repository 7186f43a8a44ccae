import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordButton } from '@/components/scoring/RecordButton';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useClipPlayerState } from '@/hooks/useClipPlayer';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

import type { StudioController } from './useStudio';

function CaptionedButton({
  caption,
  ...buttonProps
}: ComponentProps<typeof IconButton> & { caption?: string }): ReactElement {
  return (
    <Column fill gap="sm" align="center">
      <IconButton size={50} {...buttonProps} />
      <Text aria-hidden variant="caption" color="muted" numberOfLines={1} adjustsFontSizeToFit>
        {caption ?? buttonProps.label}
      </Text>
    </Column>
  );
}

export function StudioControls({ studio }: { studio: StudioController }): ReactElement {
  const { t } = useTranslation('studio');
  const { isShort } = useLayout();
  const { line, take, draft, unrecordedLines, isRecording, isPlayingTake } = studio;
  const isVideoPlaying = useClipPlayerState(studio.playback, (state) => state.isPlaying);
  const isPlayingOriginal = isVideoPlaying && !isRecording && !isPlayingTake;
  const previousLine = draft.roleLines.findLast(({ index }) => index < line.index);
  // After the last line comes the first one that is still unrecorded.
  const nextLine =
    draft.roleLines.find(({ index }) => index > line.index) ??
    unrecordedLines.find((other) => other !== line);
  return (
    <Row align="flex-end" style={styles.controls}>
      <CaptionedButton
        label={t('previousLine')}
        caption={t('previous')}
        icon="chevron-back"
        variant="quiet"
        isDisabled={isRecording || !previousLine}
        onPress={() => previousLine && studio.selectLine(previousLine)}
      />
      <CaptionedButton
        label={t('original')}
        icon={isPlayingOriginal ? 'stop' : 'volume-high'}
        variant="soft"
        isDisabled={isRecording}
        onPress={isPlayingOriginal ? studio.stopPlayback : studio.playOriginal}
      />
      <Column style={styles.record}>
        <RecordButton
          recorder={studio.recorder}
          label={t(take ? 'recordAgain' : 'record')}
          size={isShort ? 58 : 72}
          onRecord={studio.recordLine}
        />
      </Column>
      <CaptionedButton
        label={t('myTake')}
        icon={isPlayingTake ? 'stop' : 'play'}
        variant="soft"
        isDisabled={isRecording || !take}
        onPress={isPlayingTake ? studio.stopPlayback : studio.playTake}
      />
      <CaptionedButton
        label={t('nextLine')}
        caption={t('next')}
        icon="chevron-forward"
        variant={take && nextLine ? 'soft' : 'quiet'}
        isDisabled={isRecording || !nextLine}
        onPress={() => nextLine && studio.selectLine(nextLine)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { width: '100%', maxWidth: 460, alignSelf: 'center', paddingTop: SPACING.xs },
  record: { flex: 1.7 },
});
