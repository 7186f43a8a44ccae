import { saveWordPlanEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { useTranslation } from 'react-i18next';

import type { EndpointMutation } from '@/data/endpointHooks';
import { useWordPlanMutation } from '@/data/wordPlan';
import { showToast } from '@/services/toasts';

export function useSavePlanMutation(): EndpointMutation<typeof saveWordPlanEndpoint> {
  const { t } = useTranslation('wordPlan');
  return useWordPlanMutation(saveWordPlanEndpoint, () => showToast({ message: t('setup.saved') }));
}
