import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortcutTile } from '@/components/words/ShortcutTile';
import { useNotebookQuery } from '@/data/notebook';

export function NotebookTile(): ReactElement {
  const { t } = useTranslation('notebook');
  const navigation = useNavigation();
  const count = useNotebookQuery().data?.entries.length;
  return (
    <ShortcutTile
      title={t('title')}
      caption={count ? t('tileCount', { count }) : t('tileEmpty')}
      icon="bookmark-outline"
      tint="amber"
      onPress={() => navigation.navigate('Notebook')}
    />
  );
}
