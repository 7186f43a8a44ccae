import type { WordScene } from '@cuebird/domain/dictionary/word';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

export function DubSceneButton({ scene }: { scene: WordScene }): ReactElement {
  const { t } = useTranslation('wordBooks');
  const navigation = useNavigation();
  const { clipId, lineIndex } = scene;
  return (
    <Button
      label={t('word.dubScene')}
      icon="film"
      variant="soft"
      size="small"
      onPress={() => navigation.navigate('Studio', { clipId, lineIndex })}
    />
  );
}
