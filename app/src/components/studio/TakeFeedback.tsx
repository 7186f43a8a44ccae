import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TakeTip } from '@/components/scoring/TakeTip';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { describeErrorCode } from '@/i18n/describeError';
import { findBetterTake } from '@/services/works/draftTakes';

import type { StudioController } from './useStudio';

/** What the learner should know or do about the selected line. */
export function TakeFeedback({
  studio: { clip, draft, line, take, isRecording },
}: {
  studio: StudioController;
}): ReactElement | null {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  if (isRecording) return null;

  const wasLastTakeSilent =
    draft.takes.findLast(({ lineIndex }) => lineIndex === line.index)?.status === 'noSpeech';
  const betterTake = take && findBetterTake(draft.takes, take);
  const isSong = clip.kind === 'song';
  return (
    <>
      {draft.refusalCode && (
        <Notice
          tint="weak"
          icon="alert-circle"
          message={describeErrorCode(draft.refusalCode)}
          action={{ label: t('details'), onPress: () => navigation.navigate('UnsentChanges') }}
        />
      )}
      {draft.takes.length === 0 && (
        <Notice
          icon={isSong ? 'headset' : 'bulb'}
          message={t(isSong ? 'headphonesHint' : 'firstLineHint')}
        />
      )}
      {wasLastTakeSilent && (
        <Notice
          tint="fair"
          icon="mic-off"
          title={t('noSpeech.title')}
          message={t(take ? 'noSpeech.previousKept' : 'noSpeech.message')}
        />
      )}
      {take?.status === 'unscored' && (
        <Notice
          icon="cloud-offline"
          title={t('unscored.title')}
          message={t('unscored.message')}
          action={{ label: t('retry'), onPress: () => draft.retryScoring(take) }}
        />
      )}
      {take?.status === 'scored' && !wasLastTakeSilent && (
        <TakeTip lang={clip.lang} wordScores={take.wordScores ?? []} />
      )}
      {betterTake && (
        <Button
          label={t('restoreTake', { score: betterTake.score })}
          icon="arrow-undo"
          variant="plain"
          size="small"
          onPress={() => draft.restoreTake(betterTake)}
        />
      )}
    </>
  );
}
