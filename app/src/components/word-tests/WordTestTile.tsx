import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/words/ShortcutTile';
import { useWordTestPages } from '@/data/wordTests';

export function WordTestTile(): ReactElement {
  const { t } = useTranslation('wordTests');
  const navigation = useNavigation();
  const lastTest = useWordTestPages().data?.at(0);
  return (
    <ShortcutTile
      title={t('title')}
      caption={lastTest ? t('lastScore', { score: lastTest.score }) : t('tileEmpty')}
      icon="timer-outline"
      tint="teal"
      onPress={() => navigation.navigate('TestBuilder')}
    />
  );
}
