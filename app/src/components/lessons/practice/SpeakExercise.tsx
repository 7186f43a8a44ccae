import { calculateSpokenScore } from '@cuebird/domain/lessons/practice';
import { getSoundTip } from '@cuebird/domain/sounds/soundGuide';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SayItPanel } from '@/components/scoring/SayItPanel';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSpeech } from '@/hooks/useSpeech';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { PromptCard } from '../PromptCard';
import { ExerciseFrame, type ExerciseProps } from './ExerciseFrame';

export function SpeakExercise(props: ExerciseProps<'speak'>): ReactElement {
  const {
    openLesson: { lang },
    exercise: { prompt, soundId },
    dispatch,
  } = props;
  const { t } = useTranslation(['lessons', 'common']);
  const { selectText, selectTranslation } = useFormat();
  const { voiceStatus, speak } = useSpeech(lang);
  const [bestScore, setBestScore] = useState<number>();
  // The scorer treats a text with a reading as one word, and takes pinyin but not romaji.
  const wordReading = lang === 'zh' && !/\p{P}/u.test(prompt.text) ? prompt.reading : null;
  const captions = compact([
    !wordReading && prompt.reading,
    selectTranslation(prompt.translations),
  ]);

  const footer =
    bestScore === undefined ? (
      <Button
        label={t('skipSpeaking')}
        variant="quiet"
        onPress={() => dispatch({ type: 'skipped' })}
      />
    ) : (
      <Button
        label={t('common:continue')}
        onPress={() => dispatch({ type: 'spoken', score: bestScore })}
      />
    );

  return (
    <ExerciseFrame {...props} footer={footer}>
      <PromptCard>
        <Column gap="lg" style={styles.panel}>
          <SayItPanel
            lang={lang}
            text={prompt.text}
            reading={wordReading}
            onScored={(take) =>
              setBestScore((score = 0) => Math.max(score, calculateSpokenScore(take, soundId)))
            }
          />
          {captions.length > 0 && (
            <Text color="muted" align="center">
              {captions.join('\n')}
            </Text>
          )}
        </Column>
      </PromptCard>
      {voiceStatus === 'available' && (
        <Button
          label={t('hearExample')}
          icon="volume-medium"
          variant="soft"
          onPress={() => speak(prompt.speech)}
        />
      )}
      {soundId && bestScore === undefined ? (
        <Notice
          icon="bulb"
          tint="amber"
          title={t('articulation')}
          message={selectText(getSoundTip(lang, soundId, null))}
        />
      ) : null}
    </ExerciseFrame>
  );
}

const styles = StyleSheet.create({ panel: { alignSelf: 'stretch', paddingVertical: SPACING.xl } });
