import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';

/** Every first step in Community starts from a scene. */
export function useFindSceneAction(): ButtonProps {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return { label: t('findScene'), onPress: () => navigation.navigate('Browse') };
}
