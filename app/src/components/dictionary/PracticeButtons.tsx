import type { Word, WordSummary } from '@cuebird/domain/dictionary/word';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface Props {
  word: Word;
  onSayIt(word: WordSummary): void;
}

/** The ways to practise saying a word: alone, and in its scene if it has one. */
export function PracticeButtons({ word, onSayIt }: Props): ReactElement {
  const { t } = useTranslation('wordBooks');
  const navigation = useNavigation();
  const { scene } = word;
  return (
    <>
      <Button
        label={t('word.sayIt')}
        icon="mic"
        variant="soft"
        size="small"
        onPress={() => onSayIt(word)}
      />
      {scene && (
        <Button
          label={t('word.dubScene')}
          icon="film"
          variant="soft"
          size="small"
          onPress={() => navigation.navigate('Studio', pick(scene, ['clipId', 'lineIndex']))}
        />
      )}
    </>
  );
}
