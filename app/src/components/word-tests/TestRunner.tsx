import { getQuestionDurationMs } from '@cuebird/domain/word-tests/testSession';
import type { Answer, WordTest } from '@cuebird/domain/word-tests/wordTest';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useActivityTimer } from '@/hooks/useActivityTimer';
import { SPACING } from '@/theme/tokens';

import { ChoiceOptions } from './ChoiceOptions';
import { QuestionCard } from './QuestionCard';
import { SpellingKeyboard } from './SpellingKeyboard';
import { useTestSession } from './useTestSession';

interface Props {
  test: WordTest;
  onFinish(answers: Answer[]): void;
}

export function TestRunner({ test, onFinish }: Props): ReactElement | null {
  const { t } = useTranslation('wordTests');
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const [{ answers, phase }, dispatch] = useTestSession(test, leaveAction !== null);
  const question = test.questions.at(answers.length);
  useActivityTimer('words');
  usePreventRemove(question !== undefined, ({ data }) => setLeaveAction(data.action));

  const handlePhaseChange = useEffectEvent(() => {
    if (phase.name === 'finished') onFinish(answers);
    if (phase.name === 'feedback') {
      AccessibilityInfo.announceForAccessibility(
        t(phase.isCorrect ? 'question.correct' : 'question.wrong'),
      );
    }
  });
  useEffect(() => handlePhaseChange(), [phase.name]);

  if (!question) return null;
  const progress = { number: answers.length + 1, total: test.questions.length };
  return (
    <Screen
      headerKind="close"
      headerCenter={
        <ProgressBar
          label={t('question.progress', progress)}
          progress={answers.length / progress.total}
        />
      }
      headerRight={
        <Text variant="caption" weight="semibold" color="muted" isTabular style={styles.counter}>
          {progress.number} / {progress.total}
        </Text>
      }
      footer={
        question.type === 'spelling' && (
          <SpellingKeyboard studyLanguage={test.studyLanguage} dispatch={dispatch} />
        )
      }
    >
      <QuestionCard
        key={answers.length}
        question={question}
        phase={phase}
        studyLanguage={test.studyLanguage}
        durationMs={getQuestionDurationMs(test)}
        isPaused={leaveAction !== null}
        dispatch={dispatch}
      />
      {question.type !== 'spelling' && (
        <ChoiceOptions
          question={question}
          chosenId={phase.name === 'feedback' ? phase.answer.value : null}
          dispatch={dispatch}
        />
      )}
      <ConfirmSheet
        isVisible={leaveAction !== null}
        isDestructive
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        cancelLabel={t('leave.cancel')}
        onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
        onClose={() => setLeaveAction(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ counter: { paddingHorizontal: SPACING.sm } });
