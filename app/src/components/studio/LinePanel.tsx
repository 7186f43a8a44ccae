import type { LineWord } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddClipWord } from '@/components/clips/useAddClipWord';
import { ScoredLineText } from '@/components/scoring/ScoredLineText';
import { ScoreRing } from '@/components/scoring/ScoreRing';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useFormat } from '@/i18n/useFormat';
import { createStylesHook } from '@/theme/theme';
import { RADIUS, SPACING } from '@/theme/tokens';

import { RecordingMeter } from './RecordingMeter';
import { SpeakerAvatar } from './SpeakerAvatar';
import { TakeFeedback } from './TakeFeedback';
import { TakeStatusMark } from './TakeStatusMark';
import { TimedLineText } from './TimedLineText';
import type { StudioController } from './useStudio';
import { Waveform } from './Waveform';

/** The selected line: who says it, its words with their scores, and both waveforms. */
export function LinePanel({ studio }: { studio: StudioController }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('studio');
  const { selectTranslation } = useFormat();
  const { isShort, isTablet } = useLayout();
  const { clip, line, promptLine, draft, isRecording } = studio;
  const addWord = useAddClipWord(clip);
  const take = isRecording ? undefined : studio.take;
  const { score = null, wordScores = [], waveform = [] } = take ?? {};
  const translation = selectTranslation(line.translations);
  const positionLabel = t(clip.kind === 'book' ? 'pagePosition' : 'linePosition', {
    number: draft.roleLines.indexOf(line) + 1,
    total: draft.roleLines.length,
  });
  const phoneVariant = isShort ? 'section' : 'headline';
  const textProps = {
    variant: isTablet && !isShort ? 'title' : phoneVariant,
    weight: 'bold',
    onWordPress: (word: LineWord) => addWord(line, word),
  } as const;

  return (
    <Column gap="sm">
      {promptLine && !isTablet && !take && (
        <Row gap="sm" style={styles.prompt}>
          <SpeakerAvatar clip={clip} line={promptLine} size={24} />
          <Text variant="caption" color="muted">
            {promptLine.text}
          </Text>
        </Row>
      )}
      <Row gap="sm" style={styles.header}>
        <SpeakerAvatar clip={clip} line={line} size={30} />
        <Column fill>
          <Text variant="label" color="accent">
            {[line.speaker, positionLabel].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {score !== null && <ScoreRing key={take?.id} score={score} />}
        {take && score === null && <TakeStatusMark take={take} />}
      </Row>
      {score === null ? (
        <TimedLineText studio={studio} {...textProps} />
      ) : (
        <ScoredLineText line={line} wordScores={wordScores} {...textProps} />
      )}
      {translation ? <Text color="muted">{translation}</Text> : null}
      {/* A small phone has room for the tip or the waveforms, so the tip comes first. */}
      <Column gap="md" style={isShort && styles.reversed}>
        {isRecording ? (
          <RecordingMeter recorder={studio.recorder} isSong={clip.kind === 'song'} />
        ) : (
          <Column gap="xs">
            {line.waveform.length > 0 && (
              <Waveform label={t('original')} levels={line.waveform} color="faint" />
            )}
            {waveform.length > 0 && <Waveform label={t('you')} levels={waveform} color="primary" />}
          </Column>
        )}
        {!isTablet && <TakeFeedback studio={studio} />}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  prompt: { padding: SPACING.sm, borderRadius: RADIUS.card, backgroundColor: colors.inset },
  reversed: { flexDirection: 'column-reverse' },
  header: { minHeight: 48, marginVertical: -SPACING.xs },
}));
