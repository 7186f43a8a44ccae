import type { WordSummary } from '@cuebird/domain/dictionary/word';
import { getStudyLanguage } from '@cuebird/domain/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SayItPanel } from '@/components/scoring/SayItPanel';
import { Sheet } from '@/components/ui/Sheet';
import { useProfile } from '@/data/profile';

interface Props {
  word: WordSummary;
  onClose(): void;
}

/** Records one word and scores its pronunciation. */
export function SayItSheet({ word, onClose }: Props): ReactElement {
  const { t } = useTranslation('wordBooks');
  const { learnLang } = useProfile();
  const reading = getStudyLanguage(learnLang) === 'en' ? null : word.phonetic || null;
  return (
    <Sheet isVisible title={t('word.sayIt')} onClose={onClose}>
      <SayItPanel lang={learnLang} text={word.headword} reading={reading} recordsOnMount />
    </Sheet>
  );
}
