import { pauseWordPlanEndpoint } from '@cuebird/domain/word-plan/endpoints';
import type { PlanDay } from '@cuebird/domain/word-plan/planDay';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { useWordPlanMutation } from '@/data/wordPlan';

/** Returns the one thing to do next with the word plan. */
export function usePlanAction({ status, position }: PlanDay): ButtonProps {
  const { t } = useTranslation('wordPlan');
  const navigation = useNavigation();
  const pauseMutation = useWordPlanMutation(pauseWordPlanEndpoint);
  const label = t(`actions.${status}`);

  switch (status) {
    case 'paused':
      return {
        label,
        isLoading: pauseMutation.isPending,
        onPress: () =>
          pauseMutation.mutate({ body: { isPaused: false, localDate: position.today } }),
      };
    case 'dayDone':
      return {
        label,
        variant: 'soft',
        onPress: () => navigation.navigate('Cards', { hasExtraWords: true }),
      };
    case 'bookDone':
      return { label, onPress: () => navigation.navigate('WordBookShelf') };
    default:
      return { label, onPress: () => navigation.navigate('Cards') };
  }
}
