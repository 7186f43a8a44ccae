import {
  MIN_QUESTION_COUNT,
  needsScenes,
  type RangeSize,
  type TestSettings,
} from '@cuebird/domain/word-tests/wordTest';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCreateWordTestMutation } from '@/data/wordTests';
import { useWordAudio } from '@/hooks/useWordAudio';
import { createId } from '@/services/ids';

interface Props {
  settings: TestSettings;
  rangeSize: RangeSize | undefined;
  onChangeQuestionCount(questionCount: number): void;
}

/** Summarizes the test, or says why it cannot start. */
export function StartTestFooter({
  settings,
  rangeSize,
  onChangeQuestionCount,
}: Props): ReactElement {
  const { t } = useTranslation('wordTests');
  const navigation = useNavigation();
  const { isReady, hasVoice } = useWordAudio();
  const creation = useCreateWordTestMutation();
  const { questionCount, secondsPerQuestion, types } = settings;
  const usableCount =
    rangeSize?.[needsScenes(types, hasVoice) ? 'sceneWordCount' : 'wordCount'] ?? Infinity;
  const missingCount = questionCount - usableCount;
  const isAwaitingVoices = !isReady && types.includes('listening');

  function startTest(): void {
    creation.mutate(
      { body: { id: createId(), settings, hasVoice } },
      { onSuccess: (test) => navigation.navigate('WordTest', { testId: test.id }) },
    );
  }

  function renderStatus(): ReactElement {
    if (types.length === 0) return <Notice tint="fair" message={t('builder.noType')} />;
    if (usableCount < MIN_QUESTION_COUNT) {
      const counts = { minCount: MIN_QUESTION_COUNT, count: MIN_QUESTION_COUNT - usableCount };
      return <Notice tint="fair" message={t('builder.belowMinimum', counts)} />;
    }
    if (missingCount > 0) {
      const askAll = {
        label: t('builder.askAll', { count: usableCount }),
        onPress: () => onChangeQuestionCount(usableCount),
      };
      return (
        <Notice
          tint="fair"
          message={t('builder.tooFew', { questionCount, count: missingCount })}
          action={askAll}
        />
      );
    }
    const minuteCount = Math.ceil((questionCount * secondsPerQuestion) / 60);
    return (
      <Text variant="caption" color="muted" align="center" isTabular>
        {t('builder.summary', { questionCount, minuteCount })}
      </Text>
    );
  }

  return (
    <>
      {renderStatus()}
      <Button
        label={t('builder.start')}
        isDisabled={types.length === 0 || missingCount > 0 || isAwaitingVoices}
        isLoading={creation.isPending}
        onPress={startTest}
      />
    </>
  );
}
