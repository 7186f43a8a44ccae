import type { LearningLanguage } from '@cuebird/domain/languages';
import type { WordScore } from '@cuebird/domain/scoring/assessment';
import { FAIR_SCORE_MIN, getScoreGrade, GOOD_SCORE_MIN } from '@cuebird/domain/scoring/scoreRules';
import { getSoundGuide, getSoundTip } from '@cuebird/domain/sounds/soundGuide';
import { listSoundScores } from '@cuebird/domain/works/weakPoints';
import { dropWhile, minBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { SoundTile } from './SoundTile';

interface Props {
  lang: LearningLanguage;
  wordScores: WordScore[];
}

/** True when the learner said the first words clearly and none of the two or more after them. */
function hasStoppedEarly(wordScores: WordScore[]): boolean {
  const remainingWords = dropWhile(wordScores, ({ score }) => score >= FAIR_SCORE_MIN);
  return (
    remainingWords.length > 1 &&
    remainingWords.length < wordScores.length &&
    remainingWords.every((word) => word.timeRange === null)
  );
}

/** The one most useful correction for a scored recording. */
export function TakeTip({ lang, wordScores }: Props): ReactElement {
  const { t } = useTranslation('studio');
  const { selectText } = useFormat();

  const omittedWords = wordScores.filter((word) => word.timeRange === null);
  if (hasStoppedEarly(wordScores)) {
    return (
      <Notice
        tint="fair"
        icon="ear"
        title={t('tip.unfinishedTitle', { word: omittedWords[0].text })}
        message={t('tip.unfinishedMessage')}
      />
    );
  }
  if (omittedWords.length > wordScores.length / 2) {
    return (
      <Notice
        tint="weak"
        icon="help-circle"
        title={t('tip.mismatchTitle')}
        message={t('tip.mismatchMessage')}
      />
    );
  }
  if (omittedWords.length > 0) {
    return (
      <Notice
        tint="fair"
        icon="ear"
        title={t('tip.omittedTitle', { word: omittedWords[0].text })}
        message={t('tip.omittedMessage')}
      />
    );
  }
  const sound = minBy(listSoundScores(wordScores), ({ score }) => score);
  if (!sound || sound.score >= GOOD_SCORE_MIN) {
    return (
      <Notice
        tint="good"
        icon="checkmark-circle"
        title={t('tip.clearTitle')}
        message={t('tip.clearMessage')}
      />
    );
  }

  const { notation, name } = getSoundGuide(lang, sound.soundId);
  const title = sound.heardAs
    ? t('tip.soundedLike', {
        word: sound.wordText,
        sound: selectText(name),
        heard: selectText(getSoundGuide(lang, sound.heardAs).name),
      })
    : t('tip.unclearSound', { word: sound.wordText, sound: selectText(name) });
  return (
    <Card tint={getScoreGrade(sound.score)} gap="sm" style={styles.card}>
      <SoundTile notation={notation} score={sound.score} />
      <Column fill aria-live="polite">
        <Text variant="caption" weight="bold">
          {title}
        </Text>
        <Text variant="caption">{selectText(getSoundTip(lang, sound.soundId, sound.heardAs))}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
});
