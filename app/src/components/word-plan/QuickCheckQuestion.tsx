import type { QuickCheck } from '@cuebird/domain/word-plan/quickCheck';
import { getMaskedMeaning } from '@cuebird/domain/word-tests/distractors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MeaningPrompt } from '@/components/word-tests/MeaningPrompt';
import { OptionGrid } from '@/components/word-tests/OptionGrid';
import { useFormat } from '@/i18n/useFormat';

interface Props {
  question: QuickCheck['questions'][number];
  progress: number;
  onAnswer(isCorrect: boolean): void;
}

export function QuickCheckQuestion({
  question: { word, options },
  progress,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation('wordPlan');
  const { language } = useFormat();
  return (
    <Screen
      headerKind="close"
      headerCenter={<ProgressBar label={t('quickCheck.title')} progress={progress} />}
      footer={
        <Button label={t('quickCheck.unknown')} variant="soft" onPress={() => onAnswer(false)} />
      }
    >
      <Card style={styles.growing}>
        <Text variant="label" color="accent">
          {t('quickCheck.prompt')}
        </Text>
        <Column gap="sm" align="center" justify="center" style={styles.growing}>
          <MeaningPrompt word={word} />
        </Column>
      </Card>
      <OptionGrid
        options={options.map((option) => ({
          id: option.id,
          label: getMaskedMeaning(option, language),
        }))}
        onChoose={(id) => onAnswer(id === word.id)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
