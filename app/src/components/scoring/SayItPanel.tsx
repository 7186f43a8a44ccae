import type { LearningLanguage } from '@cuebird/domain/languages';
import type { WordScore } from '@cuebird/domain/scoring/assessment';
import type { SpeechResult } from '@cuebird/domain/works/work';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { LineText } from '@/components/lines/LineText';
import type { WordSpan } from '@/components/lines/lineTokens';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useScoreUtteranceMutation } from '@/data/utterances';
import { useAudioClipPlayer } from '@/hooks/useAudioClipPlayer';
import { useTakeRecorder } from '@/hooks/useTakeRecorder';
import { describeError } from '@/i18n/describeError';
import { useTheme } from '@/theme/theme';

import { MicrophoneSheet } from './MicrophoneSheet';
import { RecordButton } from './RecordButton';
import { ScoredLineText } from './ScoredLineText';
import { ScoreRing } from './ScoreRing';
import { TakeTip } from './TakeTip';

const MIN_EXPECTED_SPEECH_MS = 1_200;
const SPEECH_MS_PER_CHARACTER = 80;

interface Props {
  lang: LearningLanguage;
  text: string;
  /** Kana or pinyin of the whole text. */
  reading?: string | null;
  /** For a panel that a "Say it" button has just opened. */
  recordsOnMount?: boolean;
  onScored?(result: SpeechResult & { score: number }): void;
}

/** Finds each scored word in text, in order. */
function findWordSpans(text: string, wordScores: WordScore[]): WordSpan[] {
  let endOffset = 0;
  return wordScores.map((word) => {
    const startOffset = text.indexOf(word.text, endOffset);
    endOffset = startOffset + word.text.length;
    return { ...word, startOffset, endOffset };
  });
}

/** Shows a word or phrase, records it and scores it. Give it a new `key` for each text. */
export function SayItPanel({
  lang,
  text,
  reading = null,
  recordsOnMount,
  onScored,
}: Props): ReactElement {
  const { t } = useTranslation('studio');
  const { colors } = useTheme();
  const recorder = useTakeRecorder();
  const { playAudio } = useAudioClipPlayer();
  const scoring = useScoreUtteranceMutation({ lang, text, reading: reading ?? undefined });
  const { score = null, wordScores = [] } = scoring.data ?? {};

  function scoreRecording(recordedUri: string): void {
    scoring.mutate(recordedUri, {
      onSuccess(result) {
        if (result.score !== null) onScored?.({ ...result, score: result.score });
      },
    });
  }

  async function recordAndScore(): Promise<void> {
    scoring.reset();
    const expectedSpeechMs = Math.max(
      MIN_EXPECTED_SPEECH_MS,
      (reading ?? text).length * SPEECH_MS_PER_CHARACTER,
    );
    const recordedUri = await recorder.recordTake({ countdownMs: 0, expectedSpeechMs });
    if (recordedUri) scoreRecording(recordedUri);
  }

  const startFirstRecording = useEffectEvent(() => {
    if (recordsOnMount) void recordAndScore();
  });
  useEffect(() => startFirstRecording(), []);

  return (
    <Column gap="lg">
      {score === null ? (
        <LineText
          variant="headline"
          justify="center"
          line={{ text, words: [{ text, reading, startOffset: 0, endOffset: text.length }] }}
        />
      ) : (
        <ScoredLineText
          variant="headline"
          justify="center"
          line={{ text, words: findWordSpans(text, wordScores) }}
          wordScores={wordScores}
        />
      )}
      {score !== null && <TakeTip lang={lang} wordScores={wordScores} />}
      {scoring.data?.status === 'noSpeech' && (
        <Notice
          tint="fair"
          icon="mic-off"
          title={t('noSpeech.title')}
          message={t('noSpeech.message')}
        />
      )}
      {scoring.isError && (
        <Notice
          tint="weak"
          icon="cloud-offline"
          message={describeError(scoring.error)}
          action={{ label: t('retry'), onPress: () => scoreRecording(scoring.variables) }}
        />
      )}
      <Row gap="lg">
        <Column fill align="center">
          {scoring.isPending && (
            <ActivityIndicator aria-label={t('scoring')} color={colors.primary} />
          )}
          {score !== null && <ScoreRing score={score} size={56} />}
        </Column>
        <RecordButton
          recorder={recorder}
          label={t(scoring.isIdle ? 'record' : 'recordAgain')}
          size={64}
          onRecord={recordAndScore}
        />
        <Column fill align="center">
          {scoring.isSuccess && (
            <IconButton
              label={t('myTake')}
              icon="play"
              variant="soft"
              size={52}
              onPress={() => playAudio(scoring.variables)}
            />
          )}
        </Column>
      </Row>
      <MicrophoneSheet recorder={recorder} />
    </Column>
  );
}
