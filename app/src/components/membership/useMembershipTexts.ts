import { getLocalDate } from '@cuebird/domain/localDate';
import { getMembershipStatus, type Subscription } from '@cuebird/domain/membership/subscription';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';

import { APP_STORE } from './appStore';

const FULL_DATE: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' };

export function useMembershipTexts(
  subscription: Subscription | null,
): Record<'title' | 'message' | 'summary', string> {
  const { t } = useTranslation('membership');
  const { formatDate } = useFormat();
  const status = getMembershipStatus(subscription);
  const date = subscription && formatDate(getLocalDate(new Date(subscription.renewsAt)), FULL_DATE);
  return {
    title: t(`status.${status}.title`),
    message: t(`status.${status}.message`, { date, store: APP_STORE.name }),
    summary: t(`status.${status}.summary`, { date }),
  };
}
