import type { StudyLanguage } from '@cuebird/domain/languages';
import type { TestAction, TestPhase } from '@cuebird/domain/word-tests/testSession';
import type { Question } from '@cuebird/domain/word-tests/wordTest';
import type { Dispatch, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';

import { ListeningPrompt } from './ListeningPrompt';
import { MeaningPrompt } from './MeaningPrompt';
import { QuestionTimer } from './QuestionTimer';
import { SpellingPrompt } from './SpellingPrompt';

const SPELLING_INSTRUCTIONS = { en: 'spellWord', ja: 'spellKana', zh: 'spellPinyin' } as const;

interface Props {
  question: Question;
  phase: TestPhase;
  studyLanguage: StudyLanguage;
  durationMs: number;
  isPaused: boolean;
  dispatch: Dispatch<TestAction>;
}

export function QuestionCard({ question, durationMs, ...promptProps }: Props): ReactElement {
  const { t } = useTranslation('wordTests');
  const { phase, studyLanguage, dispatch } = promptProps;
  const { word } = question;
  const instruction =
    question.type === 'spelling' ? SPELLING_INSTRUCTIONS[studyLanguage] : question.type;
  return (
    <Card style={styles.card}>
      <QuestionTimer label={t(`question.${instruction}`)} phase={phase} durationMs={durationMs} />
      <Column align="center" justify="center" gap="sm" style={styles.prompt}>
        {question.type === 'meaning' && <MeaningPrompt word={word} />}
        {question.type === 'listening' && <ListeningPrompt word={word} dispatch={dispatch} />}
        {question.type === 'spelling' && <SpellingPrompt question={question} {...promptProps} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  prompt: { flexGrow: 1 },
});
